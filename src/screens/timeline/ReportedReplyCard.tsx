import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReportedReply } from '@/api/schema';
import { deleteReply, dismissReplyReports } from '@/api/timeline';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { showErrorToast, showToast } from '@/stores/toastStore';

import { ConfirmActionSheet } from './ConfirmActionSheet';
import { ReplyRow } from './ReplyRow';

export function ReportedReplyCard({ reply, reportCount }: ReportedReply): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isRemoving, setIsRemoving] = useState(false);
  const dismissal = useMutation({
    mutationFn: () => dismissReplyReports(reply.id),
    onSuccess: () => showToast({ message: t('timeline.reports.kept') }),
    onError: showErrorToast,
  });
  return (
    <Card style={styles.card}>
      <ReplyRow
        reply={reply}
        reportLabel={t('timeline.reports.count', { count: reportCount })}
        action={
          <TextButton
            label={t('timeline.reports.openPost')}
            style={styles.postLink}
            onPress={() => navigation.navigate('PostDetail', { postId: reply.postId })}
          />
        }
      />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            icon="check"
            label={t('timeline.reports.keep')}
            isSubmitting={dismissal.isPending}
            onPress={() => dismissal.mutate()}
          />
          <Button
            icon="deleteOutline"
            hue="danger"
            label={t('common.remove')}
            onPress={() => setIsRemoving(true)}
          />
        </ButtonRow>
      </View>
      <ConfirmActionSheet
        action="removeReply"
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        onConfirm={() => deleteReply(reply.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  postLink: { marginRight: 10 },
  buttons: { paddingHorizontal: 14, paddingBottom: 14 },
});
