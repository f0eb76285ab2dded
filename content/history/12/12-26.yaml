- id: 2012-contemporary-history-museum-opens
  year: 2012
  calendar: gregorian
  placeIds: [tour-1849416]
  source:
    dataset: tourapi
    reference: '1849416'
  texts:
    ko:
      title: 대한민국역사박물관 개관
      summary: 개항기부터 오늘까지를 다루는 첫 국립 근현대사 박물관이 광화문 앞에 문을 열었습니다. 옛 정부 청사를 고쳐 쓴 건물로, 옥상에서는 경복궁이 한눈에 내려다보입니다.
    en:
      title: A museum of modern Korea opens
      summary: The first national museum devoted to Korea's history since the opening of its ports welcomed visitors beside Gwanghwamun. It occupies a converted government building whose roof terrace looks out over the whole of Gyeongbokgung Palace.
    ja:
      title: 大韓民国歴史博物館が開館
      summary: 開港期から現在までを扱う初の国立近現代史博物館が、光化門の前に開館しました。旧政府庁舎を改修した建物で、屋上からは景福宮を一望できます。
    zh-Hans:
      title: 大韩民国历史博物馆开馆
      summary: 韩国首座讲述开埠以来历史的国立近现代史博物馆在光化门前开馆。馆舍由旧政府大楼改建，屋顶可俯瞰整个景福宫。
    es:
      title: Abre un museo de la Corea moderna
      summary: Junto a Gwanghwamun abrió el primer museo nacional dedicado a la historia de Corea desde la apertura de los puertos. Ocupa un antiguo edificio oficial cuya azotea domina todo el Palacio Gyeongbokgung.
    pt:
      title: Abre um museu da Coreia moderna
      summary: Junto a Gwanghwamun abriu o primeiro museu nacional dedicado à história da Coreia desde a abertura dos portos. Ocupa um antigo prédio do governo cujo terraço dá vista para todo o Palácio Gyeongbokgung.
    vi:
      title: Mở cửa Bảo tàng Lịch sử Đương đại
      summary: Bảo tàng quốc gia đầu tiên về lịch sử Hàn Quốc từ thời mở cảng đón khách cạnh Gwanghwamun. Tòa nhà vốn là công sở, có sân thượng nhìn bao quát toàn bộ Cung điện Gyeongbokgung.
    th:
      title: เปิดพิพิธภัณฑ์ประวัติศาสตร์ร่วมสมัย
      summary: พิพิธภัณฑ์แห่งชาติแห่งแรกที่เล่าประวัติศาสตร์เกาหลีนับแต่เปิดเมืองท่าเปิดข้างควังฮวามุน อาคารดัดแปลงจากที่ทำการรัฐบาลและมีดาดฟ้ามองเห็นพระราชวังคยองบกกุงได้ทั้งหมด
    id:
      title: Museum Korea modern dibuka
      summary: Museum nasional pertama tentang sejarah Korea sejak pembukaan pelabuhan dibuka di dekat Gwanghwamun. Gedungnya bekas kantor pemerintah, dengan teras atap yang menghadap seluruh Istana Gyeongbokgung.
