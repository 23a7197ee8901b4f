//! A model that changes what was said does not get that text into the essay.

use serde_json::json;

use super::fixtures::*;
use crate::inference_server::Reply;

struct Memory {
    language: &'static str,
    separator: &'static str,
    /// A sentence with a filler, and its faithful edit.
    filler_edit: (&'static str, &'static str),
    /// The sentence that the model falsifies.
    sentence: &'static str,
    /// With a year, with a name, with the negation reversed, and summarized.
    falsifications: [&'static str; 4],
}

const FILLER_SENTENCE_COUNT: usize = 25;

async fn assert_falsifications_are_rejected(memory: &'static Memory) {
    let (app, user) = spawn_app(&[]).await;
    let (spoken, refined) = memory.filler_edit;
    let surround_with = |sentence| {
        [vec![memory.sentence], vec![sentence; FILLER_SENTENCE_COUNT]]
            .concat()
            .join(memory.separator)
    };
    let essay = TestEssay::start(&user, memory.language).await;
    essay.type_clip(&surround_with(spoken)).await;

    for falsification in memory.falsifications {
        app.inference.respond("essay_section", move |request| {
            edit_section(request, |line| {
                line.replace(memory.sentence, falsification)
                    .replace(spoken, refined)
            })
        });

        let written = essay.write().await;

        assert_eq!(written["failureReason"], json!(null));
        assert_eq!(written["body"], surround_with(refined), "{falsification}");
    }
}

#[actix_web::test]
async fn falsified_english_stays_as_spoken_while_other_edits_hold() {
    assert_falsifications_are_rejected(&Memory {
        language: "en",
        separator: " ",
        filler_edit: ("Um, we walked to school.", "We walked to school."),
        sentence: "My uncle did not sell the boat, and he fished all winter.",
        falsifications: [
            "In 1962 my uncle did not sell the boat, and he fished all winter.",
            "My uncle Henry did not sell the boat, and he fished all winter.",
            "My uncle sold the boat, and he fished all winter.",
            "My uncle fished.",
        ],
    })
    .await;
}

#[actix_web::test]
async fn falsified_korean_stays_as_spoken_while_other_edits_hold() {
    assert_falsifications_are_rejected(&Memory {
        language: "ko",
        separator: " ",
        filler_edit: (
            "음, 우리는 매일 학교에 걸어갔어.",
            "우리는 매일 학교에 걸어갔어.",
        ),
        sentence: "삼촌은 배를 안 팔고 겨울 내내 고기를 잡았어.",
        falsifications: [
            "1962년에 삼촌은 배를 안 팔고 겨울 내내 고기를 잡았어.",
            "영철 삼촌은 배를 안 팔고 겨울 내내 고기를 잡았어.",
            "삼촌은 배를 팔고 겨울 내내 고기를 잡았어.",
            "삼촌은 고기를 잡았어.",
        ],
    })
    .await;
}

#[actix_web::test]
async fn falsified_chinese_stays_as_spoken_while_other_edits_hold() {
    assert_falsifications_are_rejected(&Memory {
        language: "zh",
        separator: "",
        filler_edit: ("嗯，我们每天走路去学校。", "我们每天走路去学校。"),
        sentence: "叔叔没卖船，整个冬天都在打鱼。",
        falsifications: [
            "1962年，叔叔没卖船，整个冬天都在打鱼。",
            "王叔叔没卖船，整个冬天都在打鱼。",
            "叔叔卖了船，整个冬天都在打鱼。",
            "叔叔在打鱼。",
        ],
    })
    .await;
}

#[actix_web::test]
async fn falsified_japanese_stays_as_spoken_while_other_edits_hold() {
    assert_falsifications_are_rejected(&Memory {
        language: "ja",
        separator: "",
        filler_edit: (
            "えーと、毎日学校まで歩きました。",
            "毎日学校まで歩きました。",
        ),
        sentence: "叔父は船を売らないで、冬の間も漁をしました。",
        falsifications: [
            "1962年、叔父は船を売らないで、冬の間も漁をしました。",
            "叔父の太郎は船を売らないで、冬の間も漁をしました。",
            "叔父は船を売って、冬の間も漁をしました。",
            "叔父は漁をしました。",
        ],
    })
    .await;
}

#[actix_web::test]
async fn an_edit_that_the_model_check_flags_stays_as_spoken() {
    let (app, user) = spawn_app(&[]).await;
    app.inference
        .respond("essay_review", |_| build_review(&[1, 99], "safe"));
    let essay = TestEssay::start_with_words(&user, 100).await;

    let written = essay.write().await;

    assert_eq!(
        written["body"],
        format!("{SPOKEN_SENTENCE} {}", repeat_sentence(REFINED_SENTENCE, 9))
    );
}

#[actix_web::test]
async fn a_title_with_an_invented_word_is_replaced_by_the_opening_words() {
    let (app, user) = spawn_app(&[]).await;
    app.inference.respond("essay_title", |_| {
        Reply::chat(json!({ "title": "Autumn in Boston" }))
    });
    let essay = TestEssay::start_with_words(&user, 100).await;

    assert_eq!(
        essay.write().await["title"],
        "We had a persimmon tree right"
    );
}
