- id: 591-namsan-builders-oath
  year: 591
  calendar: lunar
  placeIds: [tour-128704, tour-129778]
  source:
    dataset: web
    reference: http://www.koscaj.com/news/articleView.html?idxno=212966
  texts:
    ko:
      title: 남산신성을 쌓은 이들의 맹세
      summary: 경주 남산에 성을 쌓으러 신라 각지에서 온 사람들이 3년 안에 성벽이 무너지면 벌을 받겠다고 맹세했습니다. 맡은 구간과 책임자 이름을 새긴 비석들은 국립경주박물관에 있습니다.
    en:
      title: A three-year guarantee in stone
      summary: Crews summoned from across Silla to build a fortress on Namsan in Gyeongju swore to accept punishment if their wall fell within three years. The stones recording their names and assigned sections are in the Gyeongju National Museum.
    ja:
      title: 南山新城を築いた人々の誓い
      summary: 慶州の南山に城を築くため新羅各地から集められた人々が、3年以内に城壁が崩れたら罰を受けると誓いました。担当区間と責任者の名を刻んだ碑は、国立慶州博物館にあります。
    zh-Hans:
      title: 刻在石上的三年保证
      summary: 从新罗各地征来修筑庆州南山新城的人们立誓，城墙若在三年内倒塌便甘愿受罚。刻有负责人姓名和所分地段的石碑，现藏于国立庆州博物馆。
    es:
      title: Tres años de garantía en piedra
      summary: Las cuadrillas llegadas de todo Silla para levantar una fortaleza en el monte Namsan de Gyeongju juraron aceptar un castigo si su muro caía antes de tres años. Las estelas con sus nombres y tramos están en el Museo Nacional de Gyeongju.
    pt:
      title: Três anos de garantia em pedra
      summary: Equipes vindas de todo o reino de Silla para erguer uma fortaleza no monte Namsan, em Gyeongju, juraram aceitar punição se o muro caísse em três anos. As estelas com seus nomes e trechos estão no Museu Nacional de Gyeongju.
    vi:
      title: Lời bảo hành ba năm trên đá
      summary: Các đội thợ từ khắp Silla đến xây thành trên núi Namsan ở Gyeongju thề chịu tội nếu tường đổ trong vòng ba năm. Những tấm bia ghi tên họ và đoạn thành được giao hiện ở Bảo tàng Quốc gia Gyeongju.
    th:
      title: คำรับประกันสามปีบนศิลา
      summary: คนงานจากทั่วชิลลาที่มาสร้างป้อมบนเขานัมซันในคยองจูสาบานว่าจะยอมรับโทษหากกำแพงพังภายในสามปี ศิลาที่จารึกชื่อและช่วงกำแพงที่รับผิดชอบอยู่ที่พิพิธภัณฑสถานแห่งชาติคยองจู
    id:
      title: Garansi tiga tahun di atas batu
      summary: Regu pekerja dari seluruh Silla yang membangun benteng di Gunung Namsan, Gyeongju, bersumpah siap dihukum jika temboknya runtuh dalam tiga tahun. Prasasti berisi nama dan ruas tugas mereka ada di Museum Nasional Gyeongju.
