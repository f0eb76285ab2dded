- id: 2010-camp-hialeah-returned
  year: 2010
  calendar: gregorian
  placeIds: [tour-2663341]
  source:
    dataset: kowiki-article
    reference: 부산시민공원
  texts:
    ko:
      title: 하야리아 부대 터 반환
      summary: 일제 강점기에는 경마장이었고 광복 뒤에는 미군 기지였던 캠프 하야리아 터를 부산시가 돌려받았습니다. 오랫동안 담장에 막혀 있던 이 땅은 2014년 부산시민공원으로 문을 열었습니다.
    en:
      title: Busan gets Camp Hialeah back
      summary: The city of Busan took over the site of Camp Hialeah, a colonial-era racecourse that had served as an American army base since liberation. Walled off for generations, the land opened as Busan Citizens Park in 2014.
    ja:
      title: ハヤリア基地跡の返還
      summary: 日本統治時代には競馬場、解放後は米軍基地だったキャンプ・ハヤリアの敷地が釜山市に返還されました。長く塀に閉ざされていたこの土地は、2014年に釜山市民公園として開かれました。
    zh-Hans:
      title: 釜山收回美军营地
      summary: 釜山市收回了海厄利亚营地，这里在日据时期是赛马场，光复后成为美军基地。这片长期被围墙封闭的土地于2014年作为釜山市民公园开放。
    es:
      title: Busan recupera Camp Hialeah
      summary: La ciudad de Busan recibió los terrenos de Camp Hialeah, un hipódromo de época colonial convertido en base estadounidense tras la liberación. Cerrado por muros durante generaciones, el recinto abrió en 2014 como Parque de los Ciudadanos de Busan.
    pt:
      title: Busan recupera Camp Hialeah
      summary: A cidade de Busan recebeu de volta a área de Camp Hialeah, um hipódromo da era colonial transformado em base americana após a libertação. Murado por gerações, o terreno abriu em 2014 como Parque dos Cidadãos de Busan.
    vi:
      title: Busan nhận lại trại Hialeah
      summary: Thành phố Busan tiếp nhận khu đất trại Hialeah, vốn là trường đua ngựa thời thuộc địa rồi thành căn cứ quân đội Mỹ sau giải phóng. Sau nhiều thế hệ khép kín, nơi đây mở cửa thành Công viên Công dân Busan năm 2014.
    th:
      title: ปูซานได้ค่ายไฮอาลีอาห์คืน
      summary: นครปูซานรับคืนพื้นที่ค่ายไฮอาลีอาห์ ซึ่งเคยเป็นสนามม้าในยุคอาณานิคมและเป็นฐานทัพสหรัฐหลังได้เอกราช ที่ดินซึ่งถูกกำแพงปิดกั้นมายาวนานนี้เปิดเป็นสวนประชาชนปูซานใน ค.ศ. 2014
    id:
      title: Camp Hialeah kembali ke Busan
      summary: Kota Busan menerima kembali lahan Camp Hialeah, pacuan kuda zaman kolonial yang menjadi pangkalan Amerika setelah kemerdekaan. Setelah lama tertutup tembok, lahan itu dibuka sebagai Taman Warga Busan pada 2014.
