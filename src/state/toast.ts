import {atom, useRecoilValue, useSetRecoilState} from 'recoil';
import type {IconName, Tone} from '../theme/theme';

export interface ToastMessage {
  id: string;
  title: string;
  body?: string;
  /** A success by default. */
  tone?: 'celebration' | 'warning';
  iconStyle?: {icon: IconName; color: Tone};
}

const toastAtom = atom<ToastMessage | null>({key: 'toast', default: null});

export function useToast(): ToastMessage | null {
  return useRecoilValue(toastAtom);
}

export function useSetToast(): (toast: ToastMessage | null) => void {
  return useSetRecoilState(toastAtom);
}
