import { useEffect, useState } from 'react';
import { useNavigator } from '@/navigation/use-navigator';

// Handed over in memory, because a parameter would put people's details in the URL.
let handedOver = '';

/** Gives a function that opens the import preview on pasted lines or cells. */
export function useImportPasted(): (text: string, eventId?: string) => void {
  const { navigate } = useNavigator();
  return (text, eventId) => {
    handedOver = text;
    navigate('Import', eventId ? { eventId } : {});
  };
}

/** The text that the Import screen was opened with, or nothing. */
export function useHandedOverText(): string {
  const [text] = useState(handedOver);
  useEffect(() => {
    handedOver = '';
  }, []);
  return text;
}
