id: tour-126237
region: jeonbuk
lat: 35.471054
lng: 126.86703
address: 전북특별자치도 순창군 복흥면 봉덕리 산122
importance: 3
category: nature
placeType: mountain
isTop100: true
texts:
  ko:
    name: 내장산국립공원
    description: 내장산은 안에 감춘 것이 끝없이 많다는 뜻입니다. 아홉 봉우리가 말굽처럼 골짜기를 둘러싸고 있어, 들어서야 비로소 그 풍경이 보입니다. 10월 말에서 11월 초에는 내장사로 가는 길이 붉은 단풍 터널이 됩니다. 잎이 작고 고와 애기단풍이라 부르는 나무들입니다. 연못 위의 정자 우화정에는 날개가 돋아 하늘로 올랐다는 전설이 전합니다. 케이블카를 타면 골짜기 전체가 내려다보이고, 능선 너머 남쪽에는 흰 절벽 아래 백양사가 있습니다.
  en:
    name: Naejangsan National Park
    description: Naejangsan means a mountain with endless things hidden inside. Nine peaks enclose its valley like a horseshoe, so you see little until you enter. From late October into early November, the road to Naejangsa Temple becomes a red tunnel of trees whose tiny leaves earn them the name baby maples. Uhwajeong, the pavilion in the pond, is said to have once grown wings and flown skyward. A cable car overlooks the valley, and beyond the southern ridges Baegyangsa Temple sits beneath white cliffs.
  ja:
    name: 内蔵山国立公園
    description: 内蔵山とは、内に秘めたものが尽きない山という意味です。九つの峰が馬蹄形に谷を囲み、中に入って初めて景色が開けます。10月下旬から11月上旬には、内蔵寺への道が真っ赤な紅葉のトンネルになります。葉が小さいことから赤ちゃんもみじと呼ばれる木々です。池に立つ羽化亭には、羽が生えて天に昇ったという伝説があります。ロープウェイからは谷全体を見下ろせ、南の尾根の向こうには白い崖の下に白羊寺があります。
  zh-Hans:
    name: 内藏山国立公园
    description: 内藏山的意思是山中藏着无穷无尽的东西。九座山峰呈马蹄形环抱山谷，走进去才能看到其中的景致。十月下旬到十一月上旬，通往内藏寺的路会变成一条红叶隧道，这些枫树叶片小巧，被称为婴儿枫。池中的羽化亭，传说曾生出翅膀飞上天空。乘缆车可以俯瞰整个山谷，翻过南边的山脊，白色峭壁之下便是白羊寺。
  es:
    name: Parque Nacional Naejangsan
    description: Naejangsan significa montaña que esconde infinitas cosas. Nueve picos rodean su valle en herradura, de modo que poco se ve hasta entrar. De finales de octubre a principios de noviembre, el camino al templo Naejangsa es un túnel rojo de árboles llamados arces bebé por sus hojas diminutas. Cuentan que a Uhwajeong, el pabellón del estanque, le salieron alas y voló al cielo. Un teleférico domina el valle, y tras las crestas del sur se encuentra el templo Baegyangsa, al pie de riscos blancos.
  pt:
    name: Parque Nacional Naejangsan
    description: Naejangsan significa montanha que esconde coisas sem fim. Nove picos cercam seu vale como uma ferradura, e pouco se vê antes de entrar. Do fim de outubro ao início de novembro, o caminho do templo Naejangsa vira um túnel vermelho de árvores chamadas bordos-bebê, por causa das folhas miúdas. Contam que Uhwajeong, o pavilhão do lago, criou asas e voou para o céu. Um teleférico oferece a vista do vale, e além das cristas ao sul fica o templo Baegyangsa, sob penhascos brancos.
  vi:
    name: Vườn quốc gia Naejangsan
    description: Naejangsan nghĩa là ngọn núi cất giấu vô vàn điều bên trong. Chín đỉnh núi ôm lấy thung lũng theo hình móng ngựa, nên phải bước vào mới thấy cảnh. Từ cuối tháng mười đến đầu tháng mười một, đường lên chùa Naejangsa thành một đường hầm đỏ rực của loài phong lá nhỏ được gọi là phong em bé. Tương truyền đình Uhwajeong giữa ao từng mọc cánh bay lên trời. Cáp treo cho bạn nhìn bao quát thung lũng, còn sau các sống núi phía nam là chùa Baegyangsa nép dưới vách đá trắng.
  th:
    name: อุทยานแห่งชาติแนจังซาน
    description: แนจังซานหมายถึงภูเขาที่ซ่อนสิ่งต่าง ๆ ไว้ภายในไม่รู้จบ ยอดเขาเก้ายอดโอบหุบเขาเป็นรูปเกือกม้า ต้องเข้าไปจึงจะเห็นทิวทัศน์ ปลายเดือนตุลาคมถึงต้นพฤศจิกายน ทางไปวัดแนจังซาจะกลายเป็นอุโมงค์สีแดงของเมเปิลใบจิ๋วที่เรียกกันว่าเมเปิลทารก ศาลาอูฮวาจองกลางสระมีตำนานว่าเคยงอกปีกบินขึ้นฟ้า จากกระเช้ามองเห็นหุบเขาได้ทั่ว และเลยสันเขาทางใต้ไปคือวัดแพกยังซาซึ่งตั้งอยู่ใต้ผาสีขาว
  id:
    name: Taman Nasional Naejangsan
    description: Naejangsan berarti gunung yang menyimpan hal tak terhingga di dalamnya. Sembilan puncak mengitari lembahnya seperti tapal kuda, sehingga pemandangannya baru tampak setelah Anda masuk. Dari akhir Oktober hingga awal November, jalan ke Kuil Naejangsa menjadi terowongan merah dari pohon berdaun mungil yang dijuluki mapel bayi. Uhwajeong, paviliun di tengah kolam, konon pernah bersayap dan terbang ke langit. Kereta gantung menyuguhkan pemandangan lembah, dan di balik punggung selatan terdapat Kuil Baegyangsa di bawah tebing putih.
