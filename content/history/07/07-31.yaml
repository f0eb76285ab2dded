- id: 2010-hahoe-and-yangdong-inscribed
  year: 2010
  calendar: gregorian
  isDesignation: true
  placeIds: [tour-894027, tour-127855]
  source:
    dataset: tourapi
    reference: '894027'
  texts:
    ko:
      title: 하회와 양동, 세계유산이 되다
      summary: 안동 하회마을과 경주 양동마을이 한국의 역사마을이라는 이름으로 세계유산에 올랐습니다. 두 마을에서는 수백 년 전 터를 잡은 가문의 후손들이 지금도 기와집과 초가에 살고 있습니다.
    en:
      title: Hahoe and Yangdong become World Heritage
      summary: UNESCO listed Hahoe in Andong and Yangdong in Gyeongju as the Historic Villages of Korea. Descendants of the clans that settled them centuries ago still live in their tiled mansions and thatched cottages.
    ja:
      title: 河回と良洞が世界遺産に
      summary: 安東の河回村と慶州の良洞村が、韓国の歴史的集落として世界遺産に登録されました。数百年前に住み着いた一族の子孫が、今も瓦屋根や草ぶきの家で暮らしています。
    zh-Hans:
      title: 河回与良洞列入世界遗产
      summary: 安东河回村和庆州良洞村以韩国历史村落之名列入世界遗产。数百年前在此定居的家族，其后人至今仍住在瓦房和茅屋里。
    es:
      title: Hahoe y Yangdong, Patrimonio Mundial
      summary: La Unesco inscribió Hahoe, en Andong, y Yangdong, en Gyeongju, como Aldeas Históricas de Corea. Los descendientes de los clanes que las fundaron hace siglos aún viven en casonas de teja y casas de paja.
    pt:
      title: Hahoe e Yangdong viram Patrimônio Mundial
      summary: A Unesco inscreveu Hahoe, em Andong, e Yangdong, em Gyeongju, como Aldeias Históricas da Coreia. Descendentes dos clãs que as fundaram há séculos ainda vivem em seus casarões de telha e casas de palha.
    vi:
      title: Hahoe và Yangdong thành Di sản Thế giới
      summary: UNESCO ghi danh Hahoe ở Andong và Yangdong ở Gyeongju là các Làng lịch sử Hàn Quốc. Con cháu những dòng họ lập làng từ nhiều thế kỷ trước vẫn sống trong nhà ngói và nhà tranh.
    th:
      title: ฮาฮเวและยังดงเป็นมรดกโลก
      summary: ยูเนสโกขึ้นทะเบียนฮาฮเวในอันดงและยังดงในคยองจูเป็นหมู่บ้านประวัติศาสตร์เกาหลี ลูกหลานของตระกูลที่มาตั้งรกรากเมื่อหลายร้อยปีก่อนยังอาศัยในเรือนกระเบื้องและบ้านมุงฟาง
    id:
      title: Hahoe dan Yangdong menjadi Warisan Dunia
      summary: UNESCO menetapkan Hahoe di Andong dan Yangdong di Gyeongju sebagai Desa Bersejarah Korea. Keturunan marga yang mendirikannya berabad-abad lalu masih tinggal di rumah-rumah bergenting dan beratap jerami.
