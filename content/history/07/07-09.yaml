- id: 660-battle-of-hwangsanbeol
  year: 660
  calendar: lunar
  placeIds: [tour-525648, tour-126203]
  source:
    dataset: kowiki-article
    reference: 황산벌 전투
  texts:
    ko:
      title: 황산벌 전투
      summary: 계백의 백제군 오천 명이 김유신의 신라군 오만 명을 네 차례 막아 냈으나 끝내 무너졌습니다. 계백의 것으로 전하는 무덤이 논산의 옛 싸움터 가까이에 있습니다.
    en:
      title: Battle of Hwangsanbeol
      summary: Five thousand Baekje soldiers under Gyebaek held off Kim Yu-sin's fifty thousand Silla troops four times before they were overwhelmed. The grave said to be Gyebaek's lies near the battlefield in present-day Nonsan.
    ja:
      title: 黄山伐の戦い
      summary: 階伯率いる百済軍五千は、金庾信の新羅軍五万を四度退けた末に敗れました。階伯のものと伝わる墓が、論山の古戦場近くにあります。
    zh-Hans:
      title: 黄山伐之战
      summary: 阶伯率五千百济军四次击退金庾信的五万新罗军，最终仍告覆没。相传为阶伯之墓的坟丘就在论山古战场附近。
    es:
      title: Batalla de Hwangsanbeol
      summary: Cinco mil soldados de Baekje al mando de Gyebaek rechazaron cuatro veces a los cincuenta mil de Kim Yu-sin, de Silla, antes de sucumbir. La tumba atribuida a Gyebaek está cerca del campo de batalla, en Nonsan.
    pt:
      title: Batalha de Hwangsanbeol
      summary: Cinco mil soldados de Baekje, sob Gyebaek, repeliram quatro vezes os cinquenta mil de Kim Yu-sin, de Silla, antes de sucumbir. O túmulo atribuído a Gyebaek fica perto do campo de batalha, em Nonsan.
    vi:
      title: Trận Hwangsanbeol
      summary: Năm nghìn quân Baekje của Gyebaek bốn lần đẩy lùi năm vạn quân Silla của Kim Yu-sin trước khi bị đánh tan. Ngôi mộ được cho là của Gyebaek nằm gần chiến trường xưa ở Nonsan.
    th:
      title: ยุทธการฮวังซันบอล
      summary: ทหารแพ็กเจห้าพันนายของคเยแบ็กต้านทัพชิลลาห้าหมื่นนายของคิมยูชินได้สี่ครั้งก่อนพ่ายแพ้ สุสานที่เชื่อว่าเป็นของคเยแบ็กอยู่ใกล้สมรภูมิในเมืองนนซัน
    id:
      title: Pertempuran Hwangsanbeol
      summary: Lima ribu prajurit Baekje pimpinan Gyebaek empat kali menahan lima puluh ribu pasukan Silla pimpinan Kim Yu-sin sebelum takluk. Makam yang diyakini milik Gyebaek terletak dekat medan tempur di Nonsan.
