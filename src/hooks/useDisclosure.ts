import {useState} from 'react';

export interface Disclosure {
  isOpen: boolean;
  openSheet(): void;
  closeSheet(): void;
}

/** The open state of a sheet. */
export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return {
    isOpen,
    openSheet: () => setIsOpen(true),
    closeSheet: () => setIsOpen(false),
  };
}
