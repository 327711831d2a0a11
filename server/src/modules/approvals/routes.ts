import {approvalPageSchema} from '@potli/common';
import type {ServerContext} from '../../core/context';
import {listChildIds, readFamilyScope} from '../../core/family/scope';
import {listRecentOutcomes} from '../../core/notifications/outcomes';
import {createSinglePage} from '../../http/pagination';
import type {App} from '../../http/types';
import {listApprovals} from './queries';

export function registerApprovalRoutes(app: App, context: ServerContext): void {
  app.get('/approvals', {
    config: {access: 'parent'},
    schema: {
      summary: 'List the newest 100 items that wait for the parent',
      response: {200: approvalPageSchema},
    },
    handler: async ({caller}) => {
      const scope = await readFamilyScope(context, caller);
      return {
        ...createSinglePage(await listApprovals(scope)),
        recentOutcomes: await listRecentOutcomes(scope, listChildIds(scope)),
      };
    },
  });
}
