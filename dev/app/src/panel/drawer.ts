import { createStore } from 'zustand';

export const drawer = createStore(() => ({ open: false }));
export const openDrawer = () => drawer.setState({ open: true });
export const closeDrawer = () => drawer.setState({ open: false });
