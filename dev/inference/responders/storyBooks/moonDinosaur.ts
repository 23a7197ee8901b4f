import type { CannedBook } from './book.ts';

export const moonDinosaur: CannedBook = {
  title: {
    en: '{child} and the Moon Dinosaur',
    ko: '{child}와 달나라 공룡',
    zh: '{child}和月亮恐龙',
    ja: '{child}と おつきさまの きょうりゅう',
  },
  characters: [{ appearance: 'a gentle mint-green dinosaur with orange back plates', name: 'Dodo' }],
  pages: [
    {
      scene: 'A hilltop at dusk. The child waves up at Dodo the dinosaur, who gazes at the moon.',
      text: {
        en: 'Thump, thump! On top of the hill stood a dinosaur, gazing at the sky. “I have always wanted to visit the moon,” he whispered. {child} smiled. “Then let’s go tonight!”',
        ko: '쿵, 쿵! 언덕 위에서 공룡이 하늘을 올려다보고 있었어요. “달에 꼭 한번 가 보고 싶어.” {child}가 방긋 웃었어요. “그럼 오늘 밤에 가자!”',
        zh: '咚，咚！山坡上站着一只恐龙，正望着天空。“我好想去月亮上看看。”他小声说。{child}笑了：“那我们今晚就出发！”',
        ja: 'どしん、どしん！ おかの うえで きょうりゅうが そらを みあげています。「おつきさまに いってみたいなあ」 {child}は にっこり。「じゃあ、こんや いこう！」',
      },
    },
    {
      scene: 'A wide meadow. The child and Dodo leap as high as they can, laughing.',
      text: {
        en: 'First they tried jumping. “Up, up, a little more!” cried {child}. The dinosaur jumped so hard that all the daisies sneezed. But the moon stayed where it was.',
        ko: '먼저 폴짝 뛰어 보았어요. “위로, 위로, 조금만 더!” {child}가 외쳤어요. 공룡이 어찌나 힘껏 뛰었는지 들꽃들이 에취! 그래도 달은 그대로였어요.',
        zh: '他们先试着往上跳。“高一点，再高一点！”{child}喊。恐龙跳得太用力，小雏菊都打起了喷嚏。可是月亮还是那么远。',
        ja: 'まずは ジャンプ。「もっと、もっと、たかく！」 {child}が さけびます。どっすーん！ おはなが みんな くしゃみを しました。でも おつきさまには とどきません。',
      },
    },
    {
      isOptional: true,
      scene: 'Evening. Dodo the dinosaur stretches his neck while the child balances on his head.',
      text: {
        en: 'Next they tried stretching. {child} climbed the long green neck and stood on tiptoe. One finger brushed a cloud. It felt like cold cotton candy.',
        ko: '이번에는 목을 쭈욱 늘여 보았어요. {child}는 공룡 머리 위에서 까치발을 들었지요. 손끝에 구름이 살짝 닿았어요. 차가운 솜사탕 같았어요.',
        zh: '他们又试着伸长脖子。{child}爬到恐龙头顶，踮起脚尖，手指碰到了一朵云，凉凉的，像棉花糖。',
        ja: 'つぎは くびを ぐーん。{child}は あたまの うえで せのびを しました。ゆびが くもに ちょん。つめたい わたあめ みたいです。',
      },
    },
    {
      scene: 'Beside a little cottage, the child proudly tapes boxes together.',
      text: {
        en: 'Then {child} had an idea. Three boxes, two pot lids and one very long scarf. Tap, tap, twist! By the time the first star came out, they had built a rocket.',
        ko: '그때 {child}에게 좋은 생각이 떠올랐어요. 상자 세 개, 냄비 뚜껑 두 개, 기다란 목도리 하나. 뚝딱뚝딱! 첫 별이 뜰 무렵 로켓이 완성되었어요.',
        zh: '这时，{child}想到一个好主意。三个纸箱，两个锅盖，一条长长的围巾。叮叮当当！第一颗星星出来的时候，火箭做好了。',
        ja: '{child}は いいことを おもいつきました。はこを みっつ、なべの ふたを ふたつ。とんとん、かんかん！ いちばんぼしが でるころ、ロケットの できあがり。',
      },
    },
    {
      scene: 'A rocket climbs through violet clouds toward a ringed planet.',
      text: {
        en: 'Three, two, one, whoosh! The houses grew as small as buttons. “Up, up, a little more!” sang {child}, and the stars jingled as they passed.',
        ko: '셋, 둘, 하나, 슈웅! 집들이 단추만큼 작아졌어요. “위로, 위로, 조금만 더!” {child}가 노래하자 별들이 딸랑딸랑 울렸어요.',
        zh: '三，二，一，嗖！房子变得像纽扣一样小。“高一点，再高一点！”{child}唱着，星星在身边叮铃铃地响。',
        ja: 'さん、に、いち、びゅーん！ おうちが ボタンみたいに ちいさく なりました。「もっと、もっと、たかく！」 {child}が うたうと、ほしが りんりん なりました。',
      },
    },
    {
      isOptional: true,
      scene: 'The rocket wobbles in a glittering cloud of stardust.',
      text: {
        en: 'Halfway there, the rocket began to wobble. The dinosaur shut his eyes. “Your tail!” said {child}. “Use it to steer!” Swish, swish, and they flew straight again.',
        ko: '반쯤 갔을 때 로켓이 기우뚱! 공룡은 눈을 꼭 감았어요. “꼬리로 방향을 잡아 봐!” {child}가 말했어요. 살랑살랑, 로켓이 다시 똑바로 날았어요.',
        zh: '飞到一半，火箭摇晃起来。恐龙紧紧闭上眼睛。“用你的尾巴当方向盘！”{child}说。摆呀摆，火箭又飞稳了。',
        ja: 'とちゅうで ロケットが ぐらぐら。きょうりゅうは めを つぶります。「しっぽで かじを とって！」と {child}。ふりふり、また まっすぐ とびました。',
      },
    },
    {
      scene: 'A white rabbit greets the visitors in silver grass under an enormous moon.',
      text: {
        en: 'On the moon, a rabbit was waiting with three warm rice cakes. “At last!” she said. “Every night I waved, and I always wanted to meet a dinosaur.” {child} laughed and laughed.',
        ko: '달에서는 토끼가 따끈한 떡 세 개를 들고 기다리고 있었어요. “드디어 왔구나! 나도 공룡을 꼭 만나고 싶었어.” {child}는 까르르 웃었어요.',
        zh: '月亮上，一只小兔捧着三块热乎乎的年糕。“你们终于来啦！我一直想见见恐龙呢。”{child}咯咯地笑个不停。',
        ja: 'おつきさまでは、うさぎが おもちを もって まっていました。「やっと きたね！ わたしも きょうりゅうに あいたかったの」 {child}は くすくす わらいました。',
      },
    },
    {
      isOptional: true,
      scene: 'The rabbit bounces high over the silver grass, delighted.',
      text: {
        en: 'Up here, even a dinosaur was as light as a feather. They played leapfrog over the craters, and {child} turned three somersaults in a single hop.',
        ko: '달에서는 공룡도 깃털처럼 가벼웠어요. 셋은 둥실둥실 뜀틀 놀이를 했지요. {child}는 한 번 뛰어 세 바퀴나 돌았어요.',
        zh: '在月亮上，恐龙也轻得像羽毛。大家飘呀飘，玩起了跳山羊。{child}轻轻一跳，就翻了三个跟头。',
        ja: 'ここでは きょうりゅうも はねのように ふわふわ。みんなで うまとびを しました。{child}は ひとっとびで くるくる くるん！',
      },
    },
    {
      isOptional: true,
      scene: 'The rocket drifts homeward under a scarf parachute.',
      text: {
        en: 'Far below, one small window glowed. “That one is mine,” said {child}, with an enormous yawn. They opened the scarf like a parachute and floated toward it.',
        ko: '저 아래 작은 창문 하나가 반짝였어요. “우리 집이다.” {child}가 하아암 하품을 했어요. 목도리를 낙하산처럼 펴고 사뿐사뿐 내려왔어요.',
        zh: '远远的地方，有一扇小窗亮着灯。“那是我的家。”{child}打了个大哈欠。他们把围巾当作降落伞，慢慢飘了下去。',
        ja: 'ずっと したに、ちいさな まどの あかり。「あそこが おうちだよ」 {child}は おおきな あくび。マフラーを ひろげて、ゆらゆら おりていきます。',
      },
    },
    {
      scene: 'A quiet cottage. The child sleeps, smiling, under a patchwork quilt.',
      text: {
        en: 'Back home, {child} pulled the blanket up, up, a little more. Outside, the dinosaur curled around the hill. High above, someone small was waving good night.',
        ko: '집에 돌아온 {child}는 이불을 끌어 올렸어요. 위로, 위로, 조금만 더. 공룡도 언덕 옆에 몸을 동그랗게 말았어요. 달에서 누군가 잘 자라고 손을 흔들었어요.',
        zh: '回到家，{child}把被子拉高一点，再高一点。窗外，恐龙靠着山坡睡着了。月亮上，有个小小的身影在挥手说晚安。',
        ja: 'おうちに かえった {child}は、おふとんを もっと、もっと、うえまで。きょうりゅうも まるく なりました。おつきさまで だれかが てを ふっています。おやすみなさい。',
      },
    },
  ],
};
