import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UploadStatus } from '@/components/media/UploadStatus';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useViewer } from '@/hooks/useViewer';
import type { PendingUpload } from '@/lib/uploads';
import { discardUpload, retryUpload } from '@/services/uploads/uploads';
import { showErrorToast } from '@/stores/toastStore';

import { AuthorHeader } from './AuthorHeader';
import { ConfirmActionSheet } from './ConfirmActionSheet';
import { FileGrid } from './FileGrid';

export function PendingPostCard({ upload }: { upload: PendingUpload<'post'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useViewer();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { body, isAnnouncement } = upload.target;
  return (
    <Card testID="pending-post" hue={upload.errorCode ? 'danger' : 'warning'} style={styles.card}>
      <AuthorHeader author={user} createdAt={upload.createdAt} isAnnouncement={isAnnouncement} />
      {body !== '' && <Text selectable>{body}</Text>}
      <FileGrid files={upload.files} />
      <View style={styles.statusRow}>
        <View style={styles.status}>
          <UploadStatus upload={upload} />
        </View>
        <IconButton
          isPlain
          icon="deleteOutline"
          hue="neutral"
          label={t('timeline.discardPost.action')}
          onPress={() => setIsDiscarding(true)}
        />
      </View>
      {upload.errorCode !== null && (
        <ButtonRow>
          <Button
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('PostCompose', { uploadId: upload.id })}
          />
          <Button
            icon="retry"
            hue="accent"
            label={t('common.retry')}
            onPress={() => retryUpload(upload.id).catch(showErrorToast)}
          />
        </ButtonRow>
      )}
      <ConfirmActionSheet
        action="discardPost"
        isOpen={isDiscarding}
        onClose={() => setIsDiscarding(false)}
        onConfirm={() => discardUpload(upload.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12, paddingHorizontal: 14 },
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginVertical: -4,
    marginRight: -12,
  },
  status: { flex: 1, paddingVertical: 8 },
});
