import {
  createContext,
  useContext,
  type Dispatch,
  type SetStateAction,
} from 'react';
import type { View } from 'react-native';

interface EditorContextValue {
  invalidViews: Set<View>;
  setUploadCount: Dispatch<SetStateAction<number>>;
}

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const context = useContext(EditorContext);
  if (!context) {
    throw new Error('useEditorContext was called outside FormScreen');
  }
  return context;
}
