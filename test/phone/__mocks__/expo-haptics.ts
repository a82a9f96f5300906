export const ImpactFeedbackStyle = { Medium: 'medium' };
export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };

export const buzzes: string[] = [];

export const impactAsync = async (style: string) => void buzzes.push(style);
export const notificationAsync = impactAsync;
