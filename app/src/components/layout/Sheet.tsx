import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useToast } from 'heroui-native/toast';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColor } from '@/theme/colors';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { useConfirmDiscard } from '../feedback/useDiscardGuard';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { useHideScreens } from './SheetProvider';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** The library's background is a focus stop for screen readers. */
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View className="pointer-events-none rounded-t-[28px] bg-surface" style={style} />;
}

interface SheetProps {
  title: string;
  /** Defined for a form only. While true, the sheet closes only after a confirmation. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
  /** The parent must unmount the sheet. */
  onClose(): void;
}

/**
 * A bottom sheet that is open for as long as it is mounted. Its children render in a portal, so
 * they see the app's providers but none that the parent screen adds.
 */
export function Sheet({ title, hasUnsavedInput, children, onClose }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const backdropColor = useColor('backdrop');
  const { scrollViewRef, contentRef, handleLayout } = useScrollToFocusedInput();
  const isLargeText = useIsLargeText();
  const { toast } = useToast();
  useHideScreens();

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await confirmDiscard())) onClose();
  }
  const handleBackPress = useEffectEvent(() => {
    void requestClose();
    return true;
  });

  const presentSheet = useEffectEvent(() => {
    // A toast renders above the sheet, where it would cover a form's fields.
    if (hasUnsavedInput !== undefined) toast.hide('all');
    modalRef.current?.present();
  });

  useEffect(() => {
    presentSheet();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={hasUnsavedInput ? 'none' : 'close'}
        style={[props.style, { backgroundColor: backdropColor }]}
      />
    ),
    [backdropColor, hasUnsavedInput],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default merges the whole sheet into one element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      enablePanDownToClose={!hasUnsavedInput}
      keyboardBlurBehavior="restore"
      topInset={insets.top + 8}
      onDismiss={onClose}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}
      >
        <View
          ref={contentRef}
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-4 px-5 pt-2"
          style={{ paddingBottom: insets.bottom + 12 }}
        >
          <View className="-mb-3 h-1 w-10 self-center rounded-full bg-separator" />
          <View
            className={isLargeText ? 'flex-col-reverse items-end' : 'flex-row items-start gap-3'}
          >
            <Text
              variant="heading"
              role="heading"
              className={isLargeText ? 'w-full' : 'flex-1 pt-2'}
            >
              {title}
            </Text>
            <IconButton icon={X} accessibleLabel="Close" onPress={requestClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
