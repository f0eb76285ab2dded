- id: 1762-birth-of-jeong-yak-yong
  year: 1762
  calendar: gregorian
  lunarDate: { year: 1762, month: 6, day: 16 }
  placeIds: [tour-126419]
  source:
    dataset: kowiki-article
    reference: 정약용
  texts:
    ko:
      title: 정약용이 태어나다
      summary: 수원 화성을 설계하고 행정과 형법의 개혁을 논한 실학자 정약용이 한강 변 마을에서 태어났습니다. 그가 유배 중 목민심서를 쓴 강진의 다산초당이 그 삶을 기립니다.
    en:
      title: Jeong Yak-yong is born
      summary: Jeong Yak-yong, the reformist scholar who helped design Hwaseong Fortress, was born in a village on the Han River. Dasan Chodang in Gangjin, where he wrote his guide to good government in exile, honours his life.
    ja:
      title: 丁若鏞の誕生
      summary: 水原華城の設計に携わった改革派の学者、丁若鏞が漢江沿いの村で生まれました。流刑中に牧民心書を著した康津の茶山草堂が、その生涯を伝えています。
    zh-Hans:
      title: 丁若镛诞生
      summary: 参与设计水原华城的实学家丁若镛在汉江边的村庄出生。他流放期间写成《牧民心书》的康津茶山草堂，如今是纪念他的地方。
    es:
      title: Nace Jeong Yak-yong
      summary: El erudito reformista Jeong Yak-yong, que ayudó a diseñar la fortaleza Hwaseong, nació en una aldea junto al río Han. Lo recuerda Dasan Chodang, en Gangjin, donde escribió desterrado su guía del buen gobierno.
    pt:
      title: Nasce Jeong Yak-yong
      summary: O erudito reformista Jeong Yak-yong, que ajudou a projetar a fortaleza Hwaseong, nasceu numa aldeia à beira do rio Han. Ele é lembrado em Dasan Chodang, em Gangjin, onde escreveu no exílio seu guia do bom governo.
    vi:
      title: Jeong Yak-yong chào đời
      summary: Học giả cải cách Jeong Yak-yong, người góp công thiết kế thành Hwaseong, sinh tại một ngôi làng bên sông Hán. Dasan Chodang ở Gangjin, nơi ông viết sách về đạo trị dân khi bị đày, nay tưởng nhớ ông.
    th:
      title: ชองยักยงถือกำเนิด
      summary: ชองยักยง ปราชญ์นักปฏิรูปผู้ร่วมออกแบบป้อมฮวาซอง เกิดในหมู่บ้านริมแม่น้ำฮัน เรือนทาซันโชดังในคังจิน ที่เขาเขียนตำราการปกครองยามถูกเนรเทศ เป็นที่รำลึกถึงเขา
    id:
      title: Jeong Yak-yong lahir
      summary: Cendekiawan pembaru Jeong Yak-yong, yang ikut merancang Benteng Hwaseong, lahir di sebuah desa di tepi Sungai Han. Ia dikenang di Dasan Chodang, Gangjin, tempat ia menulis pedoman pemerintahan yang baik semasa pengasingan.
