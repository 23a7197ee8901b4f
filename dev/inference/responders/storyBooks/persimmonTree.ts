import type { CannedBook } from './book.ts';

/** The book that every essay becomes. */
export const persimmonTree: CannedBook = {
  title: {
    en: '{child} and the Persimmon Tree',
    ko: '{child}와 감나무 집',
    zh: '{child}和那棵柿子树',
    ja: '{child}と かきの き',
  },
  characters: [{ appearance: 'a grandmother with a silver bun and round glasses', name: 'Grandmother' }],
  pages: [
    {
      scene: 'Autumn light. Grandmother holds out a persimmon to the curious child.',
      text: {
        en: 'Plop! A persimmon rolled across the table to {child}. “When I was as small as you,” said {storyteller}, “we had a whole tree of these. Close your eyes, and I will take you there.”',
        ko: '데구루루! 감 하나가 {child} 앞으로 굴러왔어요. {storyteller}께서 말씀하셨어요. “내가 너만 할 때 우리 집에 감나무가 있었단다. 눈을 감아 보렴.”',
        zh: '骨碌碌！一个柿子滚到{child}面前。{storyteller}说：“我像你这么大的时候，家里有一棵柿子树。闭上眼睛，我带你去看看。”',
        ja: 'ころころ。かきが {child}の まえに ころがりました。{storyteller}が いいます。「ちいさいころ、うちに かきの きが あったの。めを とじて ごらん」',
      },
    },
    {
      scene: 'An old cottage beside a tree heavy with orange fruit.',
      text: {
        en: 'When {child} looked again, there was a little house with smoke curling from the chimney. Beside it stood the tree, with every branch hung with small orange suns.',
        ko: '{child}가 눈을 뜨자 굴뚝에서 연기가 몽글몽글 나는 작은 집이 보였어요. 그 옆 감나무에는 주황빛 해님이 주렁주렁 달려 있었어요.',
        zh: '{child}睁开眼，看见一座小房子，烟囱冒着白烟。房子旁边的树上，挂满了橙色的小太阳。',
        ja: '{child}が めを あけると、けむりの のぼる ちいさな いえ。となりの きには、おひさまみたいな かきが いっぱいです。',
      },
    },
    {
      isOptional: true,
      scene: 'Children of long ago run home across a meadow.',
      text: {
        en: 'Children came running over the field, with their lunch tins rattling. “Which one is you?” asked {child}. “The one with the muddy knees,” said {storyteller}.',
        ko: '아이들이 도시락을 달그락거리며 들판을 달려왔어요. “어디 계세요?” {child}가 물었어요. “저기, 무릎에 흙 묻은 아이란다.”',
        zh: '孩子们从田野上跑来，饭盒叮当响。“哪一个是您呀？”{child}问。“膝盖上沾着泥的那个。”',
        ja: 'こどもたちが はらっぱを かけてきます。「どの こ？」と {child}。「ひざが どろんこの こだよ」',
      },
    },
    {
      scene: 'By the cottage, a family picks fruit with a long bamboo pole.',
      text: {
        en: 'Father lifted the long bamboo pole. Twist, snap, catch! The whole family held out their aprons, and {child} counted until the basket was full.',
        ko: '아버지가 긴 장대를 들어 올렸어요. 빙글, 똑, 받았다! 온 식구가 앞치마를 펼쳤어요. {child}는 바구니가 가득 찰 때까지 감을 세었어요.',
        zh: '爸爸举起长长的竹竿。一拧，一折，接住啦！全家人都撑开围裙，{child}数呀数，直到篮子装满。',
        ja: 'おとうさんが ながい さおを のばします。くるっ、ぽきっ、とれた！ {child}は かごが いっぱいに なるまで かぞえました。',
      },
    },
    {
      isOptional: true,
      scene: 'Grandmother laughs at the memory of a sour bite.',
      text: {
        en: 'The child with the muddy knees could not wait, and bit a hard one. What a face! {child} giggled. “Sweet things take their time,” said {storyteller}.',
        ko: '무릎에 흙 묻은 아이가 못 참고 땡감을 베어 물었어요. 아이, 떫어! {child}가 킥킥 웃었어요. “단맛은 기다려야 드는 거란다.”',
        zh: '那个孩子等不及，咬了一口硬柿子。哎呀，好涩！{child}偷偷笑了。“甜味是要慢慢等的。”',
        ja: 'どろんこの こが まちきれずに がぶり。うわあ、しぶい！ {child}は くすくす。「あまく なるには じかんが いるのよ」',
      },
    },
    {
      scene: 'Grandmother points to the last fruit at the top of the tree.',
      text: {
        en: '“You missed three at the top!” said {child}. {storyteller} smiled. “Those are for the magpies. We never had much, but my mother always left some for the birds.”',
        ko: '“꼭대기에 세 개가 남았어요!” {child}가 말했어요. {storyteller}께서 웃으셨어요. “까치밥이란다. 넉넉하지 않아도 어머니는 꼭 남겨 두셨지.”',
        zh: '“树顶上还有三个！”{child}说。{storyteller}笑了：“那是留给喜鹊的。那时候家里不富裕，可妈妈总要给鸟儿留几个。”',
        ja: '「てっぺんに みっつ のこってる！」と {child}。{storyteller}は にっこり。「あれは とりさんの ぶん。おかあさんが いつも のこしたの」',
      },
    },
    {
      isOptional: true,
      scene: 'Strings of fruit dry under the eaves of the cottage.',
      text: {
        en: 'That evening they hung the fruit under the eaves, row after row. To {child} it looked like a curtain made of lanterns.',
        ko: '저녁에는 감을 깎아 처마 밑에 줄줄이 매달았어요. {child} 눈에는 꼭 등불로 만든 커튼 같았어요.',
        zh: '傍晚，大家把柿子一串串挂在屋檐下。{child}觉得，那就像一道灯笼做的门帘。',
        ja: 'ゆうがた、のきしたに かきを ずらりと つるしました。{child}には ちょうちんの カーテンに みえました。',
      },
    },
    {
      scene: 'A wild rabbit watches a magpie feed in the winter moonlight.',
      text: {
        en: 'Then the snow came, and everything was white except for three orange dots. Down flew a hungry magpie. {child} kept as quiet as the snow and watched it eat.',
        ko: '이윽고 눈이 내렸어요. 하얀 세상에 주황빛 점 세 개만 남았지요. 배고픈 까치가 날아왔어요. {child}는 숨을 죽이고 지켜보았어요.',
        zh: '后来下雪了，白白的世界里只剩三个橙色的小点。一只饿了的喜鹊飞来，{child}安安静静地看着它吃。',
        ja: 'やがて ゆきが ふりました。まっしろな なかに、かきが みっつ。おなかを すかせた とりを、{child}は そっと みまもりました。',
      },
    },
    {
      isOptional: true,
      scene: 'Grandmother and the child walk hand in hand, thoughtful.',
      text: {
        en: '“Do you miss it?” asked {child}. “Sometimes,” said {storyteller}. “But now there are two of us who know the way.”',
        ko: '“그 집이 그리우세요?” {child}가 물었어요. “가끔은. 그래도 이제 가는 길을 아는 사람이 둘이잖니.”',
        zh: '“您想念那里吗？”{child}问。“有时候想。不过现在，有两个人认得这条路了。”',
        ja: '「あの いえが なつかしい？」と {child}。「ときどきね。でも いまは、みちを しっている ひとが ふたりに なったよ」',
      },
    },
    {
      scene: 'Grandmother and the sleepy child share a persimmon at home.',
      text: {
        en: 'Back at the table, they shared the persimmon, slice by slice. {child} put the last piece on the windowsill, then leaned against {storyteller} and yawned.',
        ko: '다시 식탁 앞, 둘은 감을 한 쪽씩 나누어 먹었어요. {child}는 마지막 한 쪽을 창가에 놓고, {storyteller} 품에 기대어 하품을 했어요.',
        zh: '回到桌边，他们一片一片分着吃柿子。{child}把最后一片放在窗台上，靠着{storyteller}打了个哈欠。',
        ja: 'ふたりは かきを わけて たべました。{child}は さいごの ひときれを まどべに おいて、{storyteller}に もたれて あくびを しました。',
      },
    },
  ],
};
