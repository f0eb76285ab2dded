- id: 1991-buncheong-dragon-jar
  year: 1991
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-129703]
  source:
    dataset: khs
    reference: '1111102590000'
  texts:
    ko:
      title: 분청사기 용무늬 항아리, 국보가 되다
      summary: 구름 사이를 나는 용을 상감한 15세기 분청사기 항아리가 국보로 지정되었습니다. 높이가 50센티미터에 가까운 이 항아리는 국립중앙박물관이 소장하고 있습니다.
    en:
      title: A dragon jar becomes a National Treasure
      summary: A fifteenth-century buncheong stoneware jar, inlaid with a dragon flying among clouds, was named a National Treasure. Standing almost fifty centimetres tall, it belongs to the collection of the National Museum of Korea in Seoul.
    ja:
      title: 粉青沙器の龍文壺が国宝に
      summary: 雲の間を飛ぶ龍を象嵌した15世紀の粉青沙器の壺が、国宝に指定されました。高さ50センチ近いこの壺は、ソウルの国立中央博物館が所蔵しています。
    zh-Hans:
      title: 粉青沙器云龙纹罐列为国宝
      summary: 一件镶嵌着云中飞龙的十五世纪粉青沙器罐被指定为国宝。它高近五十厘米，现藏于首尔的韩国国立中央博物馆。
    es:
      title: Una vasija con dragón, Tesoro Nacional
      summary: Una vasija de cerámica buncheong del siglo XV, con un dragón incrustado que vuela entre nubes, fue declarada Tesoro Nacional. Mide casi cincuenta centímetros y pertenece a la colección del Museo Nacional de Corea, en Seúl.
    pt:
      title: Um vaso com dragão vira Tesouro Nacional
      summary: Um vaso de cerâmica buncheong do século XV, com um dragão incrustado voando entre nuvens, foi declarado Tesouro Nacional. Com quase cinquenta centímetros de altura, ele pertence ao acervo do Museu Nacional da Coreia.
    vi:
      title: Chiếc bình rồng thành Quốc bảo
      summary: Chiếc bình gốm buncheong thế kỷ 15 khảm hình rồng bay giữa mây được công nhận là Quốc bảo. Bình cao gần năm mươi xentimét và thuộc bộ sưu tập của Bảo tàng Quốc gia Hàn Quốc ở Seoul.
    th:
      title: ไหลายมังกรได้เป็นสมบัติประจำชาติ
      summary: ไหเครื่องเคลือบพุนชองสมัยศตวรรษที่ 15 ฝังลายมังกรเหินกลางเมฆ ได้รับการขึ้นทะเบียนเป็นสมบัติประจำชาติ ไหสูงเกือบห้าสิบเซนติเมตรใบนี้เก็บรักษาอยู่ที่พิพิธภัณฑสถานแห่งชาติเกาหลี
    id:
      title: Guci naga menjadi Harta Nasional
      summary: Guci keramik buncheong abad ke-15 bertatahkan naga yang terbang di antara awan ditetapkan sebagai Harta Nasional. Guci setinggi hampir lima puluh sentimeter ini menjadi koleksi Museum Nasional Korea di Seoul.
