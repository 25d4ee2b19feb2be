import { create } from 'zustand';

type Toast = { message: string; tone: 'success' | 'error' };

export const useToastStore = create<{ toast: Toast | null }>()(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
