use crate::language::Language;

/// A plain-text mail in the recipient's language.
pub struct Mail {
    pub(super) subject: &'static str,
    pub(super) body: String,
}

impl Mail {
    pub fn for_sign_in_code(language: Language, code: &str) -> Self {
        let (subject, introduction, closing) = match language {
            Language::Ko => (
                "Dotori 로그인 인증번호",
                "Dotori 앱에 아래 인증번호를 입력해 주세요.",
                "인증번호는 10분 동안 쓸 수 있어요. 요청하신 적이 없다면 이 메일은 무시하셔도 돼요.",
            ),
            Language::En => (
                "Your Dotori sign-in code",
                "Enter this code in the Dotori app:",
                "It expires in 10 minutes. If you didn’t ask for it, you can ignore this email.",
            ),
            Language::Zh => (
                "Dotori 登录验证码",
                "请在 Dotori 应用中输入以下验证码：",
                "验证码10分钟内有效。如果不是您本人操作，请忽略这封邮件。",
            ),
            Language::Ja => (
                "Dotoriのログイン用確認コード",
                "Dotoriアプリに次のコードを入力してください。",
                "コードの有効期限は10分です。お心当たりがない場合は、このメールを破棄してください。",
            ),
        };
        Self {
            subject,
            body: format!("{introduction}\n\n{code}\n\n{closing}\n"),
        }
    }

    pub fn for_guardian_code(language: Language, code: &str) -> Self {
        let (subject, introduction, closing) = match language {
            Language::Ko => (
                "Dotori 보호자 인증번호",
                "새 PIN 설정, 모두 내보내기, 계정 삭제를 계속하려면 아래 인증번호를 입력해 주세요.",
                "인증번호는 10분 동안 쓸 수 있어요. 요청하신 적이 없다면 아무에게도 알려 주지 마세요.",
            ),
            Language::En => (
                "Your Dotori guardian code",
                "Enter this code to set a new PIN, export your data or delete your account:",
                "It expires in 10 minutes. If you didn’t ask for it, don’t share it with anyone.",
            ),
            Language::Zh => (
                "Dotori 监护人验证码",
                "如需重设监护人密码、导出数据或注销账号，请输入以下验证码：",
                "验证码10分钟内有效。如果不是您本人操作，请不要告诉任何人。",
            ),
            Language::Ja => (
                "Dotoriの保護者用確認コード",
                "暗証番号の再設定、データの書き出し、アカウントの削除を続けるには、次のコードを入力してください。",
                "コードの有効期限は10分です。コードはだれにも教えないでください。お心当たりがない場合は、このメールを破棄してください。",
            ),
        };
        Self {
            subject,
            body: format!("{introduction}\n\n{code}\n\n{closing}\n"),
        }
    }

    pub fn for_photo_consent(language: Language) -> Self {
        let (subject, confirmation, revocation) = match language {
            Language::Ko => (
                "Dotori 사진 사용에 동의하셨어요",
                "사진 사용에 동의하셨어요. 사진은 그림 속 인물을 아이나 보호자와 닮게 그리는 데에만 써요.",
                "동의는 앱의 설정에서 언제든 철회할 수 있어요. 철회하면 사진은 24시간 안에 삭제되고, 이미 그린 그림은 그대로 남아요.",
            ),
            Language::En => (
                "You allowed photos in Dotori",
                "You agreed that Dotori may use the photos you add to draw characters who look like your child or you. They are used for nothing else.",
                "You can withdraw your consent at any time in the app’s Settings. The photos are then deleted within 24 hours, and finished illustrations stay in your books.",
            ),
            Language::Zh => (
                "您已同意在 Dotori 中使用照片",
                "您已同意 Dotori 使用您添加的照片，把故事角色画得像孩子或您本人。照片不会用于其他用途。",
                "您可以随时在应用的“设置”中撤回授权。撤回后，照片会在24小时内删除，已画好的插画会保留。",
            ),
            Language::Ja => (
                "Dotoriでの写真の利用にご同意いただきました",
                "お子さまや保護者の方に似た登場人物を描くために、写真を使うことにご同意いただきました。写真をほかの目的に使うことはありません。",
                "同意はアプリの「設定」からいつでも取り消せます。取り消すと写真は24時間以内に削除されます。すでに描かれた絵はそのまま残ります。",
            ),
        };
        Self {
            subject,
            body: format!("{confirmation}\n\n{revocation}\n"),
        }
    }
}
