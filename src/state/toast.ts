import {atom, useRecoilValue, useSetRecoilState} from 'recoil';

export interface ToastMessage {
  id: string;
  title: string;
  body?: string;
  /** A success by default. */
  tone?: 'celebration' | 'warning';
}

const toastAtom = atom<ToastMessage | null>({key: 'toast', default: null});

export function useToast(): ToastMessage | null {
  return useRecoilValue(toastAtom);
}

export function useSetToast(): (toast: ToastMessage | null) => void {
  return useSetRecoilState(toastAtom);
}
