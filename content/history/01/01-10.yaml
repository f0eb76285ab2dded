- id: 2003-seoul-forest-plan
  year: 2003
  calendar: gregorian
  placeIds: [tour-128611]
  source:
    dataset: kowiki-article
    reference: 서울숲
  texts:
    ko:
      title: 서울숲 조성 결정
      summary: 서울시가 경마장과 골프장이 있던 뚝섬 일대를 큰 숲으로 만들기로 방침을 정했습니다. 시민들이 함께 나무를 심은 서울숲은 2005년에 문을 열었습니다.
    en:
      title: Seoul decides to plant a forest
      summary: The city adopted a plan to turn the riverside land at Ttukseom, once home to a racecourse and a golf course, into a large wooded park. Residents helped to plant the trees, and Seoul Forest opened in 2005.
    ja:
      title: ソウルの森の造成が決定
      summary: ソウル市は、競馬場やゴルフ場があったトゥクソム一帯を大きな森にする方針を決めました。市民も一緒に木を植え、ソウルの森は2005年に開園しました。
    zh-Hans:
      title: 决定营建首尔林
      summary: 首尔市确定方针，把曾有赛马场和高尔夫球场的纛岛一带建成大型森林公园。市民也参与植树，首尔林于2005年开放。
    es:
      title: Seúl decide plantar un bosque
      summary: La ciudad aprobó convertir los terrenos ribereños de Ttukseom, que habían albergado un hipódromo y un campo de golf, en un gran parque arbolado. Los vecinos ayudaron a plantar los árboles y el Bosque de Seúl abrió en 2005.
    pt:
      title: Seul decide plantar uma floresta
      summary: A prefeitura decidiu transformar a área ribeirinha de Ttukseom, que já abrigara um hipódromo e um campo de golfe, num grande parque arborizado. Moradores ajudaram a plantar as árvores, e a Floresta de Seul abriu em 2005.
    vi:
      title: Seoul quyết định trồng rừng
      summary: Thành phố thông qua chủ trương biến khu đất ven sông Ttukseom, nơi từng có trường đua ngựa và sân golf, thành một công viên rừng lớn. Người dân cùng góp sức trồng cây, và Rừng Seoul mở cửa năm 2005.
    th:
      title: โซลตัดสินใจปลูกป่ากลางเมือง
      summary: กรุงโซลกำหนดแผนเปลี่ยนพื้นที่ริมน้ำย่านตุกซอม ซึ่งเคยเป็นสนามม้าและสนามกอล์ฟ ให้เป็นสวนป่าขนาดใหญ่ ชาวเมืองร่วมกันปลูกต้นไม้ และสวนป่าโซลก็เปิดใน ค.ศ. 2005
    id:
      title: Seoul memutuskan menanam hutan
      summary: Pemerintah kota menetapkan rencana mengubah lahan tepi sungai di Ttukseom, bekas pacuan kuda dan lapangan golf, menjadi taman hutan yang luas. Warga ikut menanam pohon, dan Hutan Seoul dibuka pada 2005.
