- id: 1973-childrens-grand-park-opens
  year: 1973
  calendar: gregorian
  placeIds: [tour-126490]
  source:
    dataset: tourapi
    reference: '126490'
  texts:
    ko:
      title: 어린이날에 문을 연 대공원
      summary: 서울 능동의 골프장이 동물원과 놀이 시설을 갖춘 어린이대공원으로 바뀌어 어린이날에 문을 열었습니다. 1920년대에 방정환 등이 시작한 어린이날은 그로부터 2년 뒤 공휴일이 되었습니다.
    en:
      title: A park opens for Children's Day
      summary: A golf course in eastern Seoul reopened on Children's Day as Children's Grand Park, complete with a zoo and rides. The day itself, begun in the 1920s by the writer Bang Jeong-hwan and his colleagues, became a public holiday two years later.
    ja:
      title: 子供の日に大公園が開園
      summary: ソウル東部のゴルフ場が、動物園と遊具を備えた子供大公園に生まれ変わり、子供の日に開園しました。1920年代に作家の方定煥らが始めたこの記念日は、2年後に祝日となりました。
    zh-Hans:
      title: 儿童大公园在儿童节开园
      summary: 首尔东部的高尔夫球场改建为设有动物园和游乐设施的儿童大公园，在儿童节开放。这个由作家方定焕等人在二十世纪二十年代发起的节日，两年后成为公休日。
    es:
      title: Un parque para el Día del Niño
      summary: Un campo de golf del este de Seúl reabrió el Día del Niño como Gran Parque Infantil, con zoológico y atracciones. La fecha, creada en los años veinte por el escritor Bang Jeong-hwan y sus compañeros, pasó a ser festivo dos años después.
    pt:
      title: Um parque para o Dia das Crianças
      summary: Um campo de golfe no leste de Seul reabriu no Dia das Crianças como Grande Parque das Crianças, com zoológico e brinquedos. A data, criada nos anos 1920 pelo escritor Bang Jeong-hwan e seus colegas, virou feriado dois anos depois.
    vi:
      title: Công viên mở cửa vào Ngày Thiếu nhi
      summary: Một sân golf phía đông Seoul trở thành Đại công viên Thiếu nhi có vườn thú và trò chơi, khai trương đúng Ngày Thiếu nhi. Ngày lễ do nhà văn Bang Jeong-hwan và cộng sự khởi xướng vào thập niên 1920 này thành ngày nghỉ hai năm sau.
    th:
      title: เปิดสวนในวันเด็ก
      summary: สนามกอล์ฟทางตะวันออกของโซลเปิดใหม่ในวันเด็กเป็นสวนเด็กที่มีสวนสัตว์และเครื่องเล่น วันเด็กซึ่งนักเขียนพังจองฮวันและเพื่อนริเริ่มในทศวรรษ 1920 ได้เป็นวันหยุดราชการในสองปีต่อมา
    id:
      title: Taman dibuka pada Hari Anak
      summary: Lapangan golf di timur Seoul dibuka kembali pada Hari Anak sebagai Taman Raya Anak, lengkap dengan kebun binatang dan wahana. Hari yang dirintis penulis Bang Jeong-hwan dan rekan-rekannya pada 1920-an itu menjadi hari libur dua tahun kemudian.
