import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { deleteChildData } from '@/api/childData';
import { getErrorMessage } from '@/api/errors';
import type { Member } from '@/api/schema';
import { foldText } from '@/lib/search';
import { playHaptic } from '@/platform/haptics';
import { syncNow } from '@/services/syncedData';

export interface ChildDeletion {
  typedName: string;
  setTypedName: (name: string) => void;
  isConfirmed: boolean;
  isDeleting: boolean;
  error: string | undefined;
  deleteData: () => void;
}

/** Ignores spaces and punctuation, since phone keyboards replace apostrophes and append spaces. */
function foldName(name: string): string {
  return foldText(name).replace(/[\s'‘’.-]/g, '');
}

export function useChildDeletion(child: Member): ChildDeletion {
  const navigation = useNavigation();
  const [typedName, setTypedName] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => deleteChildData(child.id, typedName),
    onSuccess(receipt) {
      playHaptic('success');
      navigation.dispatch(StackActions.replace('DeletionReceipt', { receipt }));
      void syncNow();
    },
    onError: () => playHaptic('error'),
  });
  return {
    typedName,
    setTypedName,
    isConfirmed: typedName !== '' && foldName(typedName) === foldName(child.name),
    isDeleting: isPending,
    error: error ? getErrorMessage(error) : undefined,
    deleteData: mutate,
  };
}
