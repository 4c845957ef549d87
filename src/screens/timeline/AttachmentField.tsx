import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaButton } from '@/components/media/MediaButton';
import { PermissionDeniedSheet } from '@/components/media/PermissionDeniedSheet';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MediaPickerState } from '@/hooks/useMediaPicker';
import type { LocalMedia } from '@/lib/media';
import { MAX_POST_FILE_COUNT } from '@/lib/timeline';
import type { UploadDraft } from '@/lib/uploads';
import type { PickOptions } from '@/platform/mediaTypes';
import { createStyleHook } from '@/theme/createStyleHook';
import type { IconName } from '@/theme/icons';
import { BLOCK_GAP, RADII } from '@/theme/layout';

import { FileGrid } from './FileGrid';

const SOURCES = [
  { name: 'library', icon: 'images', options: { source: 'library', kinds: ['photo', 'video'] } },
  { name: 'takePhoto', icon: 'camera', options: { source: 'camera', kinds: ['photo'] } },
  { name: 'recordVideo', icon: 'video', options: { source: 'camera', kinds: ['video'] } },
] as const satisfies { name: string; icon: IconName; options: PickOptions }[];

interface AttachmentFieldProps {
  picker: MediaPickerState;
  draft: UploadDraft;
  onChange: (update: (files: LocalMedia[]) => LocalMedia[]) => void;
}

export function AttachmentField({ picker, draft, onChange }: AttachmentFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = draft;
  const maxCount = MAX_POST_FILE_COUNT - files.length;
  const canAdd = maxCount > 0 && !picker.isPicking;

  async function addFiles(options: PickOptions): Promise<void> {
    const pickedFiles = await picker.pickMedia(draft, { ...options, maxCount });
    onChange((currentFiles) => [...currentFiles, ...pickedFiles]);
  }

  function renderRemoveButton(index: number): ReactElement {
    return (
      <MediaButton
        icon="close"
        label={t('timeline.compose.removeFile', { number: index + 1 })}
        onPress={() =>
          onChange((currentFiles) => currentFiles.filter((file) => file.uri !== files[index]?.uri))
        }
      />
    );
  }

  return (
    <Section
      title={t('timeline.compose.attachments')}
      caption={
        picker.isPicking
          ? t('timeline.compose.adding')
          : t('timeline.compose.fileCount', {
              fileCount: files.length,
              maxCount: MAX_POST_FILE_COUNT,
            })
      }
    >
      <View style={styles.sources}>
        {SOURCES.map(({ name, icon, options }) => (
          <Touchable
            key={name}
            disabled={!canAdd}
            style={styles.source}
            onPress={() => addFiles(options)}
          >
            <Icon name={icon} size={22} color={canAdd ? 'accent' : 'controlBorder'} />
            <Text variant="label" color={canAdd ? 'text' : 'textSecondary'} align="center">
              {t(`timeline.compose.${name}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <FileGrid files={files} renderAction={renderRemoveButton} />
      <PermissionDeniedSheet picker={picker} />
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  sources: { flexDirection: 'row', gap: 6, marginBottom: BLOCK_GAP },
  source: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 6,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
