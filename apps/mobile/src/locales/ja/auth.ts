import type { auth as source } from '../en/auth';

export const auth = {
  tagline: 'おやすみ前のおはなしも、家族の思い出も、\n一冊の本に。',
  sessionExpired: 'もう一度ログインしてください。本や未送信の内容は残っています。',
  email: {
    label: 'メールアドレス',
    invalid: 'name@example.comの形式で入力してください。',
    submit: '確認コードを受け取る',
  },
  code: {
    title: 'メールをご確認ください',
    sentTo: '6桁のコードを次の宛先に送りました。',
    label: '確認コード',
    incomplete: '6桁すべてを入力してください。',
    help: 'コードは10分間有効です。\n届かない場合は迷惑メールもご確認ください。',
    submit: 'ログイン',
    resent: '新しいコードを送りました。',
  },
} satisfies typeof source;
