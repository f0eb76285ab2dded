id: tour-126590
region: daegu
lat: 36.0321
lng: 128.6844
address: 대구광역시 군위군 부계면 동산리
importance: 3
category: nature
placeType: mountain
isTop100: true
texts:
  ko:
    name: 팔공산국립공원
    description: 높이 1,192미터의 비로봉을 중심으로 화강암 능선이 대구 북쪽을 병풍처럼 두릅니다. 신라가 제사를 올리던 다섯 산 가운데 하나였고, 927년에는 고려 태조 왕건이 이 기슭에서 크게 패해 가까스로 목숨을 건졌습니다. 2023년에 국립공원이 되었습니다. 북쪽 군위에는 절벽 굴에 모신 삼존불이, 남쪽에는 동화사와 케이블카가 있습니다. 동쪽 봉우리의 갓바위 부처는 넓적한 돌을 모자처럼 쓰고 있으며, 입시 철이면 자녀를 위해 비는 부모들로 붐빕니다.
  en:
    name: Palgongsan National Park
    description: Granite ridges spread from the 1,192-metre summit of Birobong like a screen north of Daegu. Palgongsan was one of Silla's five sacred mountains, and in 927 Wang Geon, founder of Goryeo, barely escaped a crushing defeat on its slopes. It became a national park in 2023. A Buddha triad occupies a cliff cave on the northern side, while Donghwasa Temple and a cable car lie to the south. On an eastern peak sits Gatbawi, a Buddha wearing a flat stone hat, where parents pray at exam time.
  ja:
    name: 八公山国立公園
    description: 標高1192メートルの毘盧峰を中心に、花崗岩の尾根が大邱の北を屏風のように囲みます。新羅が祭った五つの霊山の一つで、927年には高麗の太祖、王建がこの麓で大敗し、かろうじて逃げ延びました。2023年に国立公園になっています。北の軍威には崖の洞窟に安置された三尊仏、南には桐華寺とロープウェーがあります。東の峰のカッパウィの仏は平たい石を笠のようにかぶり、受験の季節には子のために祈る親でにぎわいます。
  zh-Hans:
    name: 八公山国立公园
    description: 以海拔1192米的毗卢峰为中心，花岗岩山脊像屏风一样环抱着大邱北部。八公山是新罗祭祀的五岳之一，927年高丽太祖王建曾在山麓大败，仅以身免。2023年，这里成为国立公园。北侧的军威有供在崖洞中的三尊佛，南侧有桐华寺和缆车。东边峰顶的冠岩石佛头顶一块扁石，好似戴着斗笠，每逢考试季节，前来为子女祈福的父母络绎不绝。
  es:
    name: Parque Nacional de Palgongsan
    description: Desde la cumbre de Birobong, de 1192 metros, las crestas de granito se abren como un biombo al norte de Daegu. Fue una de las cinco montañas sagradas de Silla, y en 927 Wang Geon, fundador de Goryeo, escapó por poco de una gran derrota en sus laderas. Es parque nacional desde 2023. Al norte, una tríada budista ocupa una cueva; al sur están el templo Donghwasa y un teleférico. En un pico oriental se sienta Gatbawi, un Buda con sombrero de piedra al que rezan los padres en época de exámenes.
  pt:
    name: Parque Nacional de Palgongsan
    description: Do cume Birobong, de 1.192 metros, cristas de granito se abrem como um biombo ao norte de Daegu. Foi uma das cinco montanhas sagradas de Silla, e em 927 Wang Geon, fundador de Goryeo, escapou por pouco de uma grande derrota em suas encostas. É parque nacional desde 2023. Ao norte, uma tríade budista ocupa uma gruta; ao sul ficam o Templo Donghwasa e um teleférico. Num pico a leste está Gatbawi, um Buda de chapéu de pedra a quem os pais rezam na época do vestibular.
  vi:
    name: Vườn quốc gia Palgongsan
    description: Từ đỉnh Birobong cao 1.192 mét, các dãy đá hoa cương trải ra như bình phong phía bắc Daegu. Đây là một trong năm ngọn núi thiêng của Silla, và năm 927 Wang Geon, người lập ra Goryeo, suýt mất mạng sau trận đại bại ở chân núi. Núi thành vườn quốc gia năm 2023. Sườn bắc có bộ tượng Tam Tôn trong hang đá, phía nam có chùa Donghwasa và cáp treo. Trên đỉnh phía đông là Gatbawi, pho tượng Phật đội mũ đá, nơi cha mẹ đến cầu cho con vào mùa thi.
  th:
    name: อุทยานแห่งชาติพัลกงซาน
    description: สันเขาหินแกรนิตแผ่จากยอดพีโรบงสูง 1,192 เมตร ดุจฉากกั้นทางเหนือของแทกู ที่นี่เป็นหนึ่งในห้าภูเขาศักดิ์สิทธิ์ของชิลลา และใน ค.ศ. 927 วังกอนผู้สถาปนาโครยอพ่ายศึกที่เชิงเขาจนแทบเอาชีวิตไม่รอด ภูเขานี้เป็นอุทยานแห่งชาติเมื่อ ค.ศ. 2023 ด้านเหนือมีพระสามองค์ในถ้ำริมผา ด้านใต้มีวัดทงฮวาซาและกระเช้า บนยอดด้านตะวันออกคือคัดบาวี พระพุทธรูปสวมหมวกหินแบน ที่พ่อแม่มาขอพรให้ลูกในฤดูสอบ
  id:
    name: Taman Nasional Palgongsan
    description: Dari puncak Birobong setinggi 1.192 meter, punggung granit membentang bagai tirai di utara Daegu. Palgongsan adalah satu dari lima gunung suci Silla, dan pada 927 Wang Geon, pendiri Goryeo, nyaris tewas dalam kekalahan besar di lerengnya. Gunung ini menjadi taman nasional pada 2023. Di utara ada tiga arca dalam gua tebing, di selatan ada Kuil Donghwasa dan kereta gantung. Di puncak timur duduk Gatbawi, Buddha bertopi batu pipih, tempat orang tua berdoa pada musim ujian.
