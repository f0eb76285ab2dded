id: tour-125548
region: gyeonggi
lat: 37.631502
lng: 127.209605
address: 경기도 남양주시 홍유릉로 352-1
importance: 2
category: history
placeType: tomb
designation: historic-site
era: korean-empire
worldHeritageId: 1319
texts:
  ko:
    name: 홍릉과 유릉
    description: 세계유산 조선 왕릉 가운데 이 두 곳만은 황제의 격식으로 지었습니다. 홍릉에는 대한제국을 선포한 고종과 1895년 일본인들에게 살해된 명성황후가, 유릉에는 마지막 황제 순종과 두 황후가 잠들어 있습니다. 두 황제 모두 나라를 잃은 뒤에 이곳에 묻혔습니다. 다른 왕릉에서는 봉분을 둘러싸는 석상들이 여기서는 제사 건물로 가는 길 양옆에 늘어서 있습니다. 그 사이에서 코끼리와 낙타를 찾아보고, 나중에 만든 유릉의 조각이 얼마나 더 사실적인지 견주어 보십시오.
  en:
    name: Hongneung and Yureung Imperial Tombs
    description: Among Joseon's World Heritage tombs, only these two were built in imperial style. Hongneung holds Gojong, who proclaimed the Korean Empire, and Empress Myeongseong, murdered by Japanese assassins in 1895. Yureung holds Sunjong, the last emperor, and his two empresses. Both men were buried after their country had lost its independence. Statues that elsewhere surround the mound here line the approach to the ritual hall. Find the elephants and camels among them, and notice how much more lifelike the later carvings at Yureung are.
  ja:
    name: 洪陵と裕陵
    description: 世界遺産の朝鮮王陵のうち、この二つだけは皇帝の格式で造られました。洪陵には大韓帝国を宣言した高宗と、1895年に日本人らに殺害された明成皇后が、裕陵には最後の皇帝の純宗と二人の皇后が眠ります。どちらの皇帝も、国の独立が失われた後に葬られました。他の王陵では墳丘を囲む石像が、ここでは祭殿への参道の両側に並びます。象やラクダを探し、後に造られた裕陵の彫刻がどれほど写実的か、見比べてください。
  zh-Hans:
    name: 洪陵与裕陵
    description: 在世界遗产朝鲜王陵中，只有这两座是按皇帝的规格修建的。洪陵安葬着宣布成立大韩帝国的高宗，以及1895年遭日本人杀害的明成皇后；裕陵安葬着末代皇帝纯宗和他的两位皇后。两位皇帝下葬时，国家都已失去独立。别处环绕坟丘的石像，在这里排列于通往祭殿的神道两旁。请找找其中的大象和骆驼，再比较一下，较晚的裕陵石雕要写实得多。
  es:
    name: Tumbas imperiales Hongneung y Yureung
    description: De las tumbas de Joseon declaradas Patrimonio Mundial, solo estas dos siguen el estilo imperial. En Hongneung yacen Gojong, que proclamó el Imperio coreano, y la emperatriz Myeongseong, asesinada por japoneses en 1895. En Yureung, Sunjong, el último emperador, con sus dos emperatrices. Ambos fueron enterrados cuando el país ya había perdido su independencia. Las estatuas que en otras tumbas rodean el túmulo flanquean aquí el camino al salón ritual. Busque los elefantes y los camellos, y observe que las tallas de Yureung, posteriores, son mucho más realistas.
  pt:
    name: Túmulos imperiais Hongneung e Yureung
    description: Dos túmulos de Joseon declarados Patrimônio Mundial, só estes dois seguem o estilo imperial. Em Hongneung jazem Gojong, que proclamou o Império Coreano, e a imperatriz Myeongseong, assassinada por japoneses em 1895. Em Yureung, Sunjong, o último imperador, com suas duas imperatrizes. Ambos foram sepultados quando o país já havia perdido a independência. As estátuas que em outros túmulos cercam o monte aqui ladeiam o caminho até o salão ritual. Procure os elefantes e os camelos e note como as esculturas de Yureung, posteriores, são bem mais realistas.
  vi:
    name: Hoàng lăng Hongneung và Yureung
    description: Trong Di sản Thế giới lăng mộ Joseon, chỉ hai lăng này được xây theo quy cách hoàng đế. Hongneung là nơi an nghỉ của Gojong, người tuyên bố lập Đế quốc Đại Hàn, và hoàng hậu Myeongseong, bị người Nhật sát hại năm 1895. Yureung dành cho hoàng đế cuối cùng Sunjong cùng hai hoàng hậu. Cả hai ông đều được chôn khi nước đã mất. Những pho tượng ở nơi khác vây quanh gò mộ thì ở đây xếp dọc lối vào điện tế. Hãy tìm voi và lạc đà, rồi xem tượng ở Yureung, làm sau, sống động hơn ra sao.
  th:
    name: สุสานจักรพรรดิฮงนึงและยูรึง
    description: ในมรดกโลกสุสานหลวงโชซอน มีเพียงสองแห่งนี้ที่สร้างตามแบบจักรพรรดิ ฮงนึงเป็นของพระเจ้าโคจงผู้สถาปนาจักรวรรดิเกาหลี และจักรพรรดินีมยองซองซึ่งถูกชาวญี่ปุ่นปลงพระชนม์ใน ค.ศ. 1895 ส่วนยูรึงเป็นของซุนจง จักรพรรดิองค์สุดท้าย กับจักรพรรดินีสองพระองค์ จักรพรรดิทั้งสองถูกฝังหลังประเทศสิ้นเอกราชแล้ว รูปหินซึ่งที่อื่นตั้งล้อมเนิน ที่นี่กลับเรียงสองข้างทางสู่หอพิธี ลองหาช้างกับอูฐ แล้วสังเกตว่างานสลักของยูรึงที่ทำทีหลังสมจริงกว่าเพียงใด
  id:
    name: Makam Kekaisaran Hongneung dan Yureung
    description: Di antara makam Joseon yang menjadi Warisan Dunia, hanya dua ini yang bergaya kekaisaran. Di Hongneung bersemayam Gojong, yang memproklamasikan Kekaisaran Korea, dan Permaisuri Myeongseong, yang dibunuh orang Jepang pada 1895. Yureung adalah makam Sunjong, kaisar terakhir, dan kedua permaisurinya. Kedua kaisar dimakamkan setelah negerinya kehilangan kemerdekaan. Patung yang di tempat lain mengelilingi gundukan di sini berjajar menuju balai upacara. Carilah gajah dan untanya, lalu perhatikan betapa lebih hidup pahatan Yureung yang dibuat belakangan.
