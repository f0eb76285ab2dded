- id: 1984-jinju-national-museum-opens
  year: 1984
  calendar: gregorian
  placeIds: [tour-126833]
  source:
    dataset: tourapi
    reference: '129774'
  texts:
    ko:
      title: 국립진주박물관 개관
      summary: 경상남도의 첫 국립박물관이 진주성 안에 문을 열었습니다. 건축가 김수근이 설계한 이 박물관은 가야 문화로 출발해, 뒤에 이 성이 겪은 임진왜란을 전문으로 다루게 되었습니다.
    en:
      title: Jinju National Museum opens
      summary: South Gyeongsang's first national museum opened inside Jinjuseong Fortress, in a building by architect Kim Swoo-geun. It began with Gaya culture and later specialised in the Japanese invasions of the 1590s, when the fortress was twice besieged.
    ja:
      title: 国立晋州博物館が開館
      summary: 慶尚南道初の国立博物館が、金寿根の設計で晋州城内に開館しました。伽耶文化の展示から始まり、後にこの城が二度包囲された1590年代の文禄・慶長の役を専門とするようになりました。
    zh-Hans:
      title: 国立晋州博物馆开馆
      summary: 庆尚南道第一座国立博物馆在晋州城内开馆，由建筑师金寿根设计。它起初以伽倻文化为主，后来专门展示16世纪90年代的壬辰战争，当时这座城曾两度被围。
    es:
      title: Abre el Museo Nacional de Jinju
      summary: El primer museo nacional de Gyeongsang del Sur, obra del arquitecto Kim Swoo-geun, abrió en la fortaleza Jinjuseong. Empezó con la cultura de Gaya y se especializó luego en las invasiones japonesas de la década de 1590, cuando la plaza fue sitiada dos veces.
    pt:
      title: Abre o Museu Nacional de Jinju
      summary: O primeiro museu nacional de Gyeongsang do Sul, obra do arquiteto Kim Swoo-geun, abriu na fortaleza Jinjuseong. Começou com a cultura de Gaya e depois se especializou nas invasões japonesas da década de 1590, quando a fortaleza foi sitiada duas vezes.
    vi:
      title: Mở cửa Bảo tàng Quốc gia Jinju
      summary: Bảo tàng quốc gia đầu tiên của Nam Gyeongsang, do kiến trúc sư Kim Swoo-geun thiết kế, mở trong thành Jinjuseong. Khởi đầu với văn hóa Gaya, bảo tàng về sau chuyên về cuộc xâm lược của Nhật vào thập niên 1590, khi tòa thành hai lần bị vây hãm.
    th:
      title: เปิดพิพิธภัณฑสถานแห่งชาติชินจู
      summary: พิพิธภัณฑสถานแห่งชาติแห่งแรกของคยองซังใต้ ออกแบบโดยสถาปนิกคิมซูกึน เปิดในป้อมชินจูซอง เริ่มจากวัฒนธรรมคายา ก่อนหันมาเน้นการรุกรานของญี่ปุ่นในทศวรรษ 1590 ซึ่งป้อมนี้ถูกล้อมถึงสองครั้ง
    id:
      title: Museum Nasional Jinju dibuka
      summary: Museum nasional pertama Gyeongsang Selatan, karya arsitek Kim Swoo-geun, dibuka di Benteng Jinjuseong. Berawal dari budaya Gaya, museum ini kemudian berfokus pada invasi Jepang tahun 1590-an, ketika benteng itu dua kali dikepung.
