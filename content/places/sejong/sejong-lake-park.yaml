id: tour-1946955
region: sejong
lat: 36.498999
lng: 127.270199
address: 세종특별자치시 다솜로 216
importance: 3
category: nature
placeType: park
petPolicy: partial
texts:
  ko:
    name: 세종호수공원
    description: 서울에 몰린 정부 부처를 옮기려고 세종시를 설계하면서, 도시 한복판은 물과 녹지에 내주었습니다. 들판이던 자리에 금강 물을 끌어와 만든 것이 이 호수입니다. 축제와 공연, 물놀이, 물꽃, 습지를 주제로 한 다섯 섬을 산책로와 자전거 길이 이어 줍니다. 다리 가운데에서 반짝이는 둥근 건물은 강물에 닳은 조약돌을 본뜬 수상 무대입니다. 그곳에서 물가를 돌아보면 펼친 책처럼 지붕이 휜 국립세종도서관이 보입니다.
  en:
    name: Sejong Lake Park
    description: When planners laid out Sejong to take government ministries from crowded Seoul, they gave the middle of the city to water and greenery. This lake was dug from farmland and filled from the Geumgang River. Footpaths and cycle lanes link five islands, devoted to festivals, performances, paddling, water flowers and wetland life. The gleaming rounded building on the bridge is a stage shaped like a river pebble. From there, look back to the shore for the National Library, its roof curved like an open book.
  ja:
    name: 世宗湖水公園
    description: ソウルに集中した省庁を移すために世宗市を設計したとき、街の真ん中は水と緑に充てられました。田畑だった場所に錦江の水を引いて造ったのがこの湖です。祭り、公演、水遊び、水辺の花、湿地をテーマにした五つの島を、遊歩道と自転車道が結んでいます。橋の中ほどで輝く丸い建物は、川の小石をかたどった水上ステージです。そこから岸を振り返ると、開いた本のように屋根が反った国立世宗図書館が見えます。
  zh-Hans:
    name: 世宗湖水公园
    description: 为了迁出集中在首尔的政府部门而规划世宗市时，设计者把城市正中留给了水面和绿地。这座湖原是农田，湖水引自锦江。步道和自行车道串起五座小岛，主题分别是庆典、演出、戏水、水生花卉和湿地。桥中央那座闪亮的圆形建筑，是仿照江中鹅卵石建造的水上舞台。从那里回望岸边，可以看到屋顶弯如翻开书页的国立世宗图书馆。
  es:
    name: Parque del Lago de Sejong
    description: Al trazar Sejong para acoger los ministerios de la saturada Seúl, los urbanistas reservaron el centro al agua y la vegetación. Este lago se excavó en tierras de labor y se llenó con el río Geumgang. Senderos y carriles bici unen cinco islas dedicadas a fiestas, espectáculos, juegos de agua, flores acuáticas y humedales. El edificio redondeado que brilla en el puente es un escenario con forma de canto rodado. Desde allí, busque en la orilla la Biblioteca Nacional, de tejado curvo como un libro abierto.
  pt:
    name: Parque do Lago de Sejong
    description: Ao projetar Sejong para receber os ministérios da lotada Seul, os urbanistas reservaram o centro da cidade à água e ao verde. Este lago foi escavado em antigas lavouras e abastecido pelo rio Geumgang. Trilhas e ciclovias ligam cinco ilhas, dedicadas a festas, espetáculos, brincadeiras na água, flores aquáticas e brejos. A construção arredondada que brilha na ponte é um palco em forma de seixo de rio. Dali, procure na margem a Biblioteca Nacional, de telhado curvo como um livro aberto.
  vi:
    name: Công viên hồ Sejong
    description: Khi quy hoạch Sejong để đón các bộ từ Seoul đông đúc, người ta dành chính giữa thành phố cho mặt nước và cây xanh. Hồ này được đào trên đất ruộng và lấy nước từ sông Geumgang. Đường đi bộ và xe đạp nối năm hòn đảo dành cho lễ hội, biểu diễn, vui chơi dưới nước, hoa thủy sinh và đầm lầy. Khối nhà tròn lấp lánh giữa cầu là sân khấu mang hình viên sỏi sông. Từ đó nhìn lại bờ, bạn sẽ thấy Thư viện Quốc gia có mái cong như cuốn sách mở.
  th:
    name: สวนทะเลสาบเซจง
    description: เมื่อวางผังเมืองเซจงเพื่อรองรับกระทรวงที่ย้ายจากโซลอันแออัด ผู้ออกแบบยกใจกลางเมืองให้ผืนน้ำและพื้นที่สีเขียว ทะเลสาบนี้ขุดบนที่นาเดิมและผันน้ำมาจากแม่น้ำคึมกัง ทางเดินและทางจักรยานเชื่อมเกาะห้าเกาะ ซึ่งใช้สำหรับเทศกาล การแสดง การเล่นน้ำ ไม้ดอกน้ำ และพื้นที่ชุ่มน้ำ อาคารทรงมนแวววาวกลางสะพานคือเวทีรูปก้อนกรวดแม่น้ำ จากตรงนั้นมองกลับเข้าฝั่งจะเห็นหอสมุดแห่งชาติที่หลังคาโค้งเหมือนหนังสือกางอยู่
  id:
    name: Taman Danau Sejong
    description: Ketika merancang Sejong untuk menampung kementerian dari Seoul yang padat, para perencana menyerahkan pusat kota kepada air dan pepohonan. Danau ini digali di bekas lahan tani dan diisi dari Sungai Geumgang. Jalur pejalan dan sepeda menghubungkan lima pulau untuk festival, pertunjukan, bermain air, bunga air, dan lahan basah. Bangunan bulat berkilau di jembatan adalah panggung berbentuk kerikil sungai. Dari sana, tengoklah ke tepian untuk melihat Perpustakaan Nasional yang atapnya melengkung seperti buku terbuka.
