import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';

interface FullScreenModalProps {
  isOpen: boolean;
  onClose: () => void;
  label: string;
  children: ReactNode;
}

/** A black, edge-to-edge modal. It hides while a notification or link covers its screen. */
export function FullScreenModal({ isOpen, onClose, label, children }: FullScreenModalProps) {
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused) return null;
  return (
    <Modal
      aria-label={label}
      animationType="fade"
      backdropColor="black"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View className="flex-1 bg-black" onAccessibilityEscape={onClose}>
        {children}
      </View>
    </Modal>
  );
}
