export const crashReports = {
  title: 'Dotori took a tumble',
  message: 'Something went wrong on this screen. Your books and recordings are safe.',
  restart: 'Start again',
};
