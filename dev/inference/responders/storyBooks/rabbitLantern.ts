import type { CannedBook } from './book.ts';

export const rabbitLantern: CannedBook = {
  title: {
    en: '{child} and the Rabbit’s Lantern',
    ko: '{child}와 토끼의 등불',
    zh: '{child}和小兔的灯笼',
    ja: '{child}と うさぎの ランタン',
  },
  characters: [{ appearance: 'a small white rabbit with one folded ear', name: 'Momo' }],
  pages: [
    {
      scene: 'Night. Momo the rabbit holds an unlit lantern in silver grass, ears drooping.',
      text: {
        en: 'Tip, tap, tip. {child} was lying awake with a big, big feeling when a rabbit knocked on the window. “My lantern has gone out,” he said, “and I cannot find my way home.”',
        ko: '톡, 톡, 톡. 마음이 너무 꽉 차서 잠이 오지 않던 {child}에게 토끼가 찾아왔어요. “등불이 꺼져서 집에 가는 길을 못 찾겠어.”',
        zh: '笃，笃，笃。{child}心里装得满满的，怎么也睡不着。一只小兔敲了敲窗：“我的灯笼灭了，找不到回家的路。”',
        ja: 'こん、こん、こん。むねが いっぱいで ねむれない {child}の まどを、うさぎが たたきました。「ランタンが きえて、おうちが わからないの」',
      },
    },
    {
      scene: 'Outside a cottage, the child takes Momo by the paw.',
      text: {
        en: '{child} took his soft paw. It was trembling. “Mine does that too, sometimes,” said {child}. “Let’s go together. One slow breath, and one small step.”',
        ko: '{child}는 토끼의 보드라운 앞발을 잡았어요. 바들바들 떨고 있었지요. “나도 그럴 때가 있어. 같이 가자. 숨 한 번 쉬고, 한 걸음.”',
        zh: '{child}握住小兔软软的爪子，爪子在发抖。“我有时候也这样。我们一起走吧。吸一口气，走一小步。”',
        ja: '{child}は うさぎの てを にぎりました。ぷるぷる ふるえています。「そんな ひも あるよね。いっしょに いこう。すう、はあ、いっぽ」',
      },
    },
    {
      isOptional: true,
      scene: 'A breezy meadow. The child and Momo listen, wide-eyed.',
      text: {
        en: 'Whoo, whoo, went something in the grass. They stood very still and listened. “It is only the wind,” said {child}, “practicing the same two notes.”',
        ko: '휘이, 휘이. 풀밭에서 소리가 났어요. 둘은 가만히 귀를 기울였지요. “바람이 노래 연습을 하나 봐.” {child}가 속삭였어요.',
        zh: '呼，呼，草丛里有声音。他们停下来，仔细地听。“是风在练习唱歌呢。”{child}轻轻地说。',
        ja: 'ひゅう、ひゅう。くさむらで おとが します。ふたりは じっと みみを すませました。「かぜが うたの れんしゅうを してるんだ」と {child}。',
      },
    },
    {
      scene: 'A tall shadow on the hill turns out to be a shy dinosaur.',
      text: {
        en: 'On the hill loomed an enormous shadow. One slow breath, and one small step. {child} looked closer. It was a sleepy dinosaur, searching for his pillow!',
        ko: '언덕 위에 커다란 그림자가 나타났어요. 숨 한 번 쉬고, 한 걸음. {child}가 가까이 가 보니, 베개를 찾는 졸린 공룡이었어요!',
        zh: '山坡上出现了一个大大的影子。吸一口气，走一小步。{child}走近一看，原来是一只正在找枕头的恐龙！',
        ja: 'おかの うえに おおきな かげ。すう、はあ、いっぽ。{child}が ちかづくと、まくらを さがす ねむたい きょうりゅうでした！',
      },
    },
    {
      isOptional: true,
      scene: 'The child tucks a cloud under the head of a grateful dinosaur.',
      text: {
        en: '{child} pulled down a low cloud and plumped it up. “Thank you,” yawned the dinosaur. “The rabbits live that way, past the silver grass.”',
        ko: '{child}는 낮게 뜬 구름을 끌어다 폭신하게 두드려 주었어요. “고마워. 토끼네 집은 은빛 풀밭 너머야.” 공룡이 하품하며 말했어요.',
        zh: '{child}拉下一朵云，把它拍得松松软软。“谢谢你。”恐龙打着哈欠说，“小兔的家就在银色草地那边。”',
        ja: '{child}は くもを ひとつ とって、ふかふかの まくらに しました。「ありがとう。うさぎの おうちは すすきの むこうだよ」',
      },
    },
    {
      scene: 'The child and Momo rest side by side in a meadow, talking quietly.',
      text: {
        en: 'They rested on a stone, and {child} told the rabbit all about the day. He listened with both long ears. Word by word, the big feeling found room to stretch its legs.',
        ko: '둘은 바위에 앉아 쉬었어요. {child}는 오늘 있었던 일을 모두 이야기했어요. 토끼는 긴 귀로 가만히 들어 주었지요. 꽉 찼던 마음이 조금씩 넉넉해졌어요.',
        zh: '他们坐在石头上休息。{child}把今天的事都讲了出来，小兔竖着长耳朵静静地听。说着说着，心里变得宽敞了。',
        ja: 'いしに すわって ひとやすみ。{child}は きょうの ことを ぜんぶ はなしました。うさぎは ながい みみで きいています。むねが すこし かるく なりました。',
      },
    },
    {
      isOptional: true,
      scene: 'A tiny rocket crosses a sky full of stars.',
      text: {
        en: 'They asked a star for a little light, but it was too high. They asked a passing rocket, but it was too fast. “Something nearer, then,” said {child}.',
        ko: '별에게 빛을 빌리려 했지만 너무 높았어요. 지나가는 로켓은 너무 빨랐고요. “더 가까운 데서 찾아보자.” {child}가 말했어요.',
        zh: '他们想向星星借点光，可是星星太高；想问路过的火箭，可是火箭太快。“那就在身边找找吧。”{child}说。',
        ja: 'ほしに あかりを かりたいけれど、たかすぎます。ロケットは はやすぎます。「もっと ちかくで さがそう」と {child}。',
      },
    },
    {
      scene: 'Momo the rabbit beams as fireflies fill the lantern with gold.',
      text: {
        en: '{child} began to hum, very softly. One firefly came to listen, then ten, then a hundred. They settled on the lantern, and there in its glow stood a little round door.',
        ko: '{child}가 나직이 콧노래를 불렀어요. 반딧불이가 하나, 열, 백 마리 모여들어 등불에 앉았어요. 환한 빛 속에 작고 동그란 문이 보였어요.',
        zh: '{child}轻轻哼起歌来。一只、十只、一百只萤火虫飞来，停在灯笼上。亮光里，出现了一扇圆圆的小门。',
        ja: '{child}が そっと うたうと、ほたるが いっぴき、また いっぴき。ランタンが ぽうっと ひかり、ちいさな まるい ドアが みえました。',
      },
    },
    {
      isOptional: true,
      scene: 'The rabbit family tumbles out to hug Momo under the full moon.',
      text: {
        en: 'Out tumbled seven rabbits, all hugging at once. “Keep the lantern,” the little one told {child}. “It is good company for big feelings.”',
        ko: '토끼 일곱 마리가 우르르 나와 꼭 껴안았어요. 토끼가 {child}에게 등불을 건넸어요. “마음이 꽉 찬 날에 곁에 둬.”',
        zh: '七只兔子一起跑出来，抱成一团。小兔把灯笼送给{child}：“心里满满的时候，就让它陪着你。”',
        ja: 'ななひきの うさぎが とびだして、ぎゅうっ。うさぎは {child}に ランタンを くれました。「むねが いっぱいの ひに つかってね」',
      },
    },
    {
      scene: 'A cottage with one glowing window. The child sleeps peacefully.',
      text: {
        en: 'The fireflies lit the whole way home. {child} slipped under the blanket, warm from head to toe. One slow breath, and one small yawn. One slow breath, and sleep.',
        ko: '반딧불이가 집까지 길을 밝혀 주었어요. {child}는 포근한 이불 속으로 쏙 들어갔어요. 숨 한 번 쉬고, 하품 한 번. 숨 한 번 쉬고, 스르르.',
        zh: '萤火虫一路照着回家的路。{child}钻进暖暖的被窝。吸一口气，打个哈欠。再吸一口气，睡着了。',
        ja: 'ほたるが かえりみちを てらします。{child}は あたたかい おふとんに もぐりました。すう、はあ、あくび。すう、はあ、おやすみ。',
      },
    },
  ],
};
