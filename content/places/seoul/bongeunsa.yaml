id: tour-126504
region: seoul
lat: 37.514861
lng: 127.057317
address: 서울특별시 강남구 봉은사로 531
importance: 3
category: history
placeType: temple
texts:
  ko:
    name: 봉은사
    description: 길 건너는 코엑스의 빌딩 숲이지만 문 안에서는 목탁 소리가 들립니다. 794년에 창건되었다고 전하는 이 절은 1498년 가까운 성종의 능을 돌보는 사찰로 커졌고, 유교 국가 조선에서 선종의 중심이 되었습니다. 판전에는 화엄경을 비롯한 불경 목판 3천여 장이 보관되어 있습니다. 아이가 쓴 듯 꾸밈없는 그 현판은 명필 김정희가 세상을 떠나기 직전에 남긴 글씨입니다. 거대한 미륵불 뒤편 언덕에 오르면 부처의 어깨 너머로 강남이 펼쳐집니다.
  en:
    name: Bongeunsa Temple
    description: The towers of Gangnam stand across the street, yet inside this gate you hear monks chanting. Traditionally founded in 794, Bongeunsa was enlarged in 1498 to serve King Seongjong's nearby tomb, and became the centre of Zen Buddhism in Confucian Joseon. The Panjeon hall stores more than three thousand woodblocks of scripture. Its signboard, almost childlike in its plainness, was brushed by the master calligrapher Kim Jeong-hui just before his death. Climb behind the giant stone Maitreya to see the skyline over the Buddha's shoulder.
  ja:
    name: 奉恩寺
    description: 通りの向かいは江南のビル街ですが、門の内には読経の声が響きます。794年の創建と伝わり、1498年に近くの成宗の陵を守る寺として拡張され、儒教国家の朝鮮で禅宗の中心となりました。板殿には、三千枚を超える経典の版木が納められています。子どもの字のように飾り気のないその扁額は、名筆の金正喜が亡くなる直前に書いたものです。巨大な石の弥勒像の裏手に上ると、仏の肩越しに高層ビル群を望めます。
  zh-Hans:
    name: 奉恩寺
    description: 马路对面是江南的高楼，山门之内却传来诵经声。奉恩寺相传创建于794年，1498年为守护附近的成宗陵而扩建，并在崇儒的朝鲜王朝成为禅宗的中心。板殿里收藏着三千多块佛经雕版，殿上那块如孩童手笔般质朴的匾额，是书法大家金正喜临终前所写。走上巨大的弥勒石像背后的山坡，可以越过佛的肩头眺望城市天际线。
  es:
    name: Templo Bongeunsa
    description: Al otro lado de la calle se alzan las torres de Gangnam, pero tras esta puerta se oye cantar a los monjes. Fundado según la tradición en 794, Bongeunsa se amplió en 1498 para atender la cercana tumba del rey Seongjong y fue el centro del zen en el Joseon confuciano. El pabellón Panjeon guarda más de tres mil planchas de madera con sutras. Su letrero, de sencillez casi infantil, lo trazó el calígrafo Kim Jeong-hui poco antes de morir. Suba tras el gran Maitreya de piedra para ver los rascacielos sobre su hombro.
  pt:
    name: Templo Bongeunsa
    description: Do outro lado da rua erguem-se as torres de Gangnam, mas portão adentro se ouve o canto dos monges. Fundado em 794, segundo a tradição, Bongeunsa foi ampliado em 1498 para zelar pelo túmulo vizinho do rei Seongjong e tornou-se o centro do zen na Joseon confuciana. O salão Panjeon guarda mais de três mil matrizes de madeira com sutras. Sua placa, de simplicidade quase infantil, foi escrita pelo calígrafo Kim Jeong-hui pouco antes de morrer. Suba atrás do grande Maitreya de pedra para ver os arranha-céus por cima de seu ombro.
  vi:
    name: Chùa Bongeunsa
    description: Bên kia đường là cao ốc Gangnam, nhưng sau cổng chùa lại vang tiếng tụng kinh. Tương truyền được lập năm 794, Bongeunsa mở rộng năm 1498 để trông nom lăng vua Seongjong gần đó, rồi thành trung tâm Thiền tông giữa triều Joseon trọng Nho. Điện Panjeon lưu giữ hơn ba nghìn mộc bản kinh Phật. Tấm biển của điện, nét chữ mộc mạc như trẻ thơ, do đại thư pháp gia Kim Jeong-hui viết ngay trước khi mất. Hãy lên phía sau tượng Di Lặc bằng đá khổng lồ để ngắm thành phố qua vai Phật.
  th:
    name: วัดพงอึนซา
    description: ฝั่งตรงข้ามถนนคือตึกสูงของคังนัม แต่ภายในประตูวัดกลับได้ยินเสียงสวดมนต์ เล่ากันว่าวัดสร้างใน ค.ศ. 794 และขยายใน ค.ศ. 1498 เพื่อดูแลสุสานพระเจ้าซองจงที่อยู่ใกล้กัน จนเป็นศูนย์กลางนิกายเซนในยุคโชซอนที่นับถือขงจื๊อ หอพันจอนเก็บแม่พิมพ์ไม้พระสูตรกว่าสามพันแผ่น ป้ายชื่อที่เรียบง่ายราวลายมือเด็กเป็นผลงานที่ปรมาจารย์อักษรคิมจองฮีเขียนก่อนสิ้นใจไม่นาน ลองขึ้นไปด้านหลังพระศรีอริยเมตไตรยหินองค์ใหญ่เพื่อมองเมืองผ่านไหล่องค์พระ
  id:
    name: Kuil Bongeunsa
    description: Menara-menara Gangnam berdiri di seberang jalan, tetapi di balik gerbang ini terdengar lantunan doa para biksu. Konon didirikan pada 794, Bongeunsa diperluas pada 1498 untuk merawat makam Raja Seongjong di dekatnya, lalu menjadi pusat Zen di Joseon yang berpaham Konfusianisme. Balai Panjeon menyimpan lebih dari tiga ribu papan cetak kitab suci. Papan namanya, polos seperti tulisan anak, digoreskan ahli kaligrafi Kim Jeong-hui menjelang wafat. Naiklah ke belakang arca batu Maitreya raksasa untuk melihat kota dari balik bahunya.
