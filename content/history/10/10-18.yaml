- id: 1418-injeongjeon-completed
  year: 1418
  calendar: gregorian
  lunarDate: { year: 1418, month: 9, day: 10 }
  placeIds: [tour-127642]
  source:
    dataset: annals
    reference: wda_10009010_004
  texts:
    ko:
      title: 창덕궁 인정전을 새로 짓다
      summary: 태종이 비좁다며 고쳐 짓게 한 창덕궁의 정전 인정전이 세종 즉위 한 달 뒤에 완공되었습니다. 어진 정치라는 뜻의 이 건물은 여러 번 불탔고, 지금의 모습은 1804년에 지은 것입니다.
    en:
      title: Changdeokgung's throne hall is enlarged
      summary: Injeongjeon, rebuilt because King Taejong found it cramped, was finished a month after Sejong succeeded him. Its name means benevolent government, and after several fires the hall that visitors see at Changdeokgung today dates from 1804.
    ja:
      title: 昌徳宮の仁政殿が完成
      summary: 太宗が手狭だとして建て替えさせた正殿の仁政殿が、世宗即位の一か月後に完成しました。仁のある政治を意味するこの建物は火災を重ね、昌徳宮に立つ現在の姿は1804年のものです。
    zh-Hans:
      title: 昌德宫仁政殿改建竣工
      summary: 太宗嫌其狭小而下令改建的正殿仁政殿，在世宗即位一个月后完工。殿名意为仁德之政，几经火灾，昌德宫内的现存建筑建于1804年。
    es:
      title: Se amplía la sala del trono de Changdeokgung
      summary: Injeongjeon, rehecha porque Taejong la veía estrecha, se terminó un mes después de sucederlo Sejong. Su nombre significa gobierno benévolo y, tras varios incendios, el edificio que hoy se ve en Changdeokgung data de 1804.
    pt:
      title: A sala do trono de Changdeokgung é ampliada
      summary: Injeongjeon, refeita porque Taejong a achava apertada, ficou pronta um mês após Sejong sucedê-lo. O nome significa governo benevolente e, depois de vários incêndios, o edifício que hoje se vê em Changdeokgung data de 1804.
    vi:
      title: Xây lại chính điện Changdeokgung
      summary: Điện Injeongjeon, được xây lại vì vua Taejong chê chật, hoàn thành một tháng sau khi Sejong nối ngôi. Tên điện nghĩa là nhân chính, và sau các vụ cháy, tòa hiện nay ở Changdeokgung có từ năm 1804.
    th:
      title: ขยายท้องพระโรงชังด็อกกุง
      summary: อินจองจอนซึ่งพระเจ้าแทจงให้สร้างใหม่เพราะคับแคบ เสร็จหนึ่งเดือนหลังพระเจ้าเซจงครองราชย์ ชื่อแปลว่าการปกครองด้วยเมตตา และหลังไฟไหม้หลายครั้ง อาคารปัจจุบันที่ชังด็อกกุงสร้างใน ค.ศ. 1804
    id:
      title: Balairung Changdeokgung diperluas
      summary: Injeongjeon, yang dibangun ulang karena dianggap sempit oleh Taejong, rampung sebulan setelah Sejong bertakhta. Namanya berarti pemerintahan welas asih, dan setelah beberapa kebakaran, bangunan yang kini ada di Changdeokgung berasal dari 1804.
