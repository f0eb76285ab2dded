id: tour-126186
region: gyeongnam
lat: 35.48825
lng: 129.064718
address: 경상남도 양산시 하북면 통도사로 108
importance: 3
category: history
placeType: temple
designation: provincial-heritage
era: silla
worldHeritageId: 1562
isTop100: true
texts:
  ko:
    name: 통도사
    description: 통도사 대웅전에는 불상이 없습니다. 불단 뒤로 난 긴 창 너머에 부처의 사리를 모셨다고 전하는 금강계단이 있기 때문입니다. 신라의 자장 스님이 당나라에서 사리를 가져와 646년에 절을 열었고, 그 뒤로 수많은 승려가 이 돌 제단에서 계를 받았습니다. 그래서 한국의 삼보사찰 가운데 부처를 상징하는 절로 꼽힙니다. 산문에서는 노송이 늘어선 길을 걸어 들어가 보십시오. 대웅전을 한 바퀴 돌면 네 면에 저마다 다른 현판이 걸려 있습니다.
  en:
    name: Tongdosa Temple
    description: The main hall of Tongdosa has no Buddha statue. Instead, a long window behind the altar faces the Diamond Platform, believed to hold relics of the Buddha himself. The monk Jajang brought them from Tang China and founded the temple in 646, and generations of monks have taken their vows on this stone terrace. Among Korea's Three Jewel Temples, it therefore represents the Buddha. Approach on foot through the old pines, then circle the main hall, which bears a different name board on each side.
  ja:
    name: 通度寺
    description: 通度寺の本堂には仏像がありません。仏壇の奥の横長の窓の向こうに、釈迦の舎利を納めたと伝わる金剛戒壇があるからです。新羅の僧、慈蔵が唐から舎利を持ち帰って646年に寺を開き、以来多くの僧がこの石の壇で戒を受けてきました。そのため韓国の三宝寺院のうち、仏を象徴する寺とされています。山門からは老松の道を歩いてお進みください。本堂を一周すると、四面にそれぞれ違う扁額が掛かっています。
  zh-Hans:
    name: 通度寺
    description: 通度寺的大雄殿里没有佛像，因为佛坛后那扇长窗正对着金刚戒坛，相传坛中供奉着佛陀的真身舍利。新罗僧人慈藏从唐朝请回舍利，于646年创建此寺，此后历代僧人都在这座石坛上受戒。因此，在韩国的三宝寺刹中，它代表“佛宝”。建议从山门沿古松林道步行入寺，再绕大雄殿走一圈，你会发现四面各挂着一块不同的匾额。
  es:
    name: Templo Tongdosa
    description: 'El pabellón principal de Tongdosa no tiene estatua de Buda. Tras el altar, una larga ventana da a la Plataforma de Diamante, donde se cree que reposan reliquias del propio Buda. El monje Jajang las trajo de la China Tang y fundó el templo en 646, y generaciones de monjes han hecho sus votos en esa terraza de piedra. Por eso representa a Buda entre los Templos de las Tres Joyas de Corea. Llegue a pie entre los viejos pinos y rodee el pabellón: cada fachada luce un nombre distinto.'
  pt:
    name: Templo Tongdosa
    description: 'O pavilhão principal de Tongdosa não tem estátua de Buda. Atrás do altar, uma longa janela dá para a Plataforma de Diamante, onde se acredita estarem relíquias do próprio Buda. O monge Jajang as trouxe da China Tang e fundou o templo em 646, e gerações de monges fizeram seus votos nesse terraço de pedra. Por isso ele representa Buda entre os Templos das Três Joias da Coreia. Chegue a pé entre os velhos pinheiros e contorne o pavilhão: cada fachada exibe um nome diferente.'
  vi:
    name: Chùa Tongdosa
    description: Chính điện chùa Tongdosa không có tượng Phật. Sau bàn thờ là ô cửa dài nhìn ra Giới đàn Kim Cương, nơi tương truyền lưu giữ xá lợi của Đức Phật. Sư Jajang thỉnh xá lợi từ nhà Đường về và lập chùa năm 646, từ đó bao thế hệ tăng sĩ đã thọ giới trên nền đá này. Vì vậy trong ba ngôi chùa Tam Bảo của Hàn Quốc, nơi đây tượng trưng cho Phật bảo. Hãy đi bộ vào qua rừng thông già rồi vòng quanh chính điện, mỗi mặt treo một tấm hoành phi khác nhau.
  th:
    name: วัดทงโดซา
    description: วิหารหลักของวัดทงโดซาไม่มีพระพุทธรูป เพราะหลังแท่นบูชามีหน้าต่างยาวเปิดสู่แท่นวัชระ ซึ่งเชื่อว่าประดิษฐานพระบรมสารีริกธาตุ พระจาจังอัญเชิญพระธาตุมาจากจีนสมัยถังและสร้างวัดใน ค.ศ. 646 พระสงฆ์รุ่นแล้วรุ่นเล่ารับศีลบนแท่นหินนี้ ในบรรดาวัดพระรัตนตรัยทั้งสามของเกาหลี ที่นี่จึงแทนพระพุทธ แนะนำให้เดินเข้าวัดผ่านดงสนเก่าแก่ แล้ววนรอบวิหารหลัก ซึ่งแต่ละด้านแขวนป้ายชื่อไม่ซ้ำกัน
  id:
    name: Kuil Tongdosa
    description: Aula utama Tongdosa tidak memiliki patung Buddha. Di belakang altar, jendela panjang menghadap Pelataran Intan, yang diyakini menyimpan relik Sang Buddha. Biksu Jajang membawanya dari Tiongkok masa Tang dan mendirikan kuil ini pada 646, dan para biksu turun-temurun ditahbiskan di teras batu itu. Karena itu, di antara Kuil Tiga Permata Korea, Tongdosa melambangkan Buddha. Masuklah dengan berjalan kaki di antara pinus tua, lalu kelilingi aula utama, yang setiap sisinya memajang papan nama berbeda.
