import * as z from 'zod';
import {DEFAULT_LOCALE, localeSchema} from '../i18n/catalogues';
import {removeSeparators} from '../values/digits';
import {
  createOpenEnum,
  dateSchema,
  displayNameSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from './primitives';
import {createRuleIssue} from './ruleIssues';

export const INVITE_CODE_LENGTH = 8;
export const MAX_PARENT_COUNT = 2;
export const MAX_CHILD_COUNT = 10;

const roleSchema = z.enum(['parent', 'child']);
export type Role = z.infer<typeof roleSchema>;

export const avatarSchema = z.enum([
  'cat',
  'dog',
  'panda',
  'owl',
  'flower',
  'rocket-launch',
  'soccer',
  'guitar-electric',
  'lightning-bolt',
  'crown',
]);
export const memberColorSchema = z.enum([
  'blue',
  'teal',
  'purple',
  'pink',
  'orange',
  'slate',
]);
export type MemberColor = z.infer<typeof memberColorSchema>;

/** A null `avatar` shows the member's initial. */
export const appearanceSchema = z.object({
  avatar: avatarSchema.nullable(),
  color: memberColorSchema,
});
export type Appearance = z.infer<typeof appearanceSchema>;

export const userSchema = z
  .object({
    id: idSchema,
    role: roleSchema,
    name: z.string(),
    displayName: z.string().default(''),
    locale: createOpenEnum(localeSchema, DEFAULT_LOCALE).default(
      DEFAULT_LOCALE,
    ),
    isLocaleChosen: z.boolean().default(false),
    avatar: createOpenEnum(avatarSchema, 'cat').nullable().default(null),
    color: createOpenEnum(memberColorSchema, 'blue').nullable().default(null),
    dob: dateSchema,
    /** Null for a child who has no number, or who was invited again. */
    phone: z.string().nullable(),
    familyId: idSchema,
    createdAt: instantSchema,
  })
  .overwrite(user => ({...user, displayName: user.displayName || user.name}));
export type User = z.infer<typeof userSchema>;

const accountStatusSchema = z.enum(['active', 'frozen']);
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const accountSchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: createOpenEnum(z.enum(['parent_wallet', 'child_account']), 'unknown'),
  balancePaise: z.int(),
  status: createOpenEnum(accountStatusSchema, 'unknown'),
});
export type Account = z.infer<typeof accountSchema>;

export const profileSchema = z.object({
  name: nameSchema,
  displayName: displayNameSchema.nullish(),
  dob: dateSchema,
});
export type Profile = z.infer<typeof profileSchema>;

/** A field that is omitted keeps its value. */
export const profileChangeSchema = profileSchema.partial();
export type ProfileChange = z.infer<typeof profileChangeSchema>;

export const newInviteSchema = z.object({
  childName: nameSchema,
  childDisplayName: displayNameSchema.optional(),
  childDob: dateSchema,
  hasConsent: z
    .boolean()
    .refine(Boolean, createRuleIssue({reason: 'consent_missing'})),
});
export type NewInvite = z.infer<typeof newInviteSchema>;

export const inviteSchema = z.object({
  id: idSchema,
  code: z.string(),
  childName: z.string(),
  /** Set when the invite is for a child who is already in the family. */
  childUserId: idSchema.nullable(),
  expiresAt: instantSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

export const inviteCodeSchema = z
  .string()
  .overwrite(removeSeparators)
  .toUpperCase()
  .refine(
    text => /^[A-Z\d]{8}$/.test(text),
    createRuleIssue({reason: 'invite_code_malformed'}),
  );

export const inviteRedemptionSchema = z.object({code: inviteCodeSchema});

export const parentInviteSchema = z.object({
  code: z.string(),
  expiresAt: instantSchema,
});
export type ParentInvite = z.infer<typeof parentInviteSchema>;

export const parentRedemptionSchema = profileSchema.extend({
  code: inviteCodeSchema,
});
export type ParentRedemption = z.infer<typeof parentRedemptionSchema>;

export const statusChangeSchema = z.object({status: accountStatusSchema});

export const localeChangeSchema = z.object({
  locale: localeSchema,
  /** False if `locale` only follows the phone's language. */
  isChosen: z.boolean().default(true),
});
export type LocaleChange = z.infer<typeof localeChangeSchema>;
