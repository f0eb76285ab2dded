- id: 1289-death-of-iryeon
  year: 1289
  calendar: gregorian
  lunarDate: { year: 1289, month: 7, day: 8 }
  placeIds: [tour-126810]
  source:
    dataset: kowiki-article
    reference: 일연
  texts:
    ko:
      title: 삼국유사의 일연, 입적하다
      summary: 단군 신화와 신라의 향가를 삼국유사에 담아 후대에 전한 승려 일연이 입적했습니다. 그가 말년을 보낸 군위 인각사에는 승탑과 비가 남아 있습니다.
    en:
      title: The monk Iryeon dies
      summary: Iryeon, whose Samguk Yusa preserved the Dangun myth and the old songs of Silla, died in his eighties. His stupa and memorial stele remain at Ingaksa Temple in Gunwi, where he spent his last years.
    ja:
      title: 三国遺事の一然が入寂
      summary: 檀君神話や新羅の歌謡を三国遺事に書き残した僧、一然が八十代で亡くなりました。晩年を過ごした軍威の麟角寺に、僧塔と碑が残っています。
    zh-Hans:
      title: 僧人一然圆寂
      summary: 把檀君神话和新罗乡歌录入《三国遗事》的僧人一然圆寂，享年八十余岁。他晚年所居的军威麟角寺仍存有他的僧塔和石碑。
    es:
      title: Muere el monje Iryeon
      summary: Murió octogenario Iryeon, cuyo Samguk Yusa conservó el mito de Dangun y los antiguos cantos de Silla. Su estupa y su estela siguen en el Templo Ingaksa de Gunwi, donde pasó sus últimos años.
    pt:
      title: Morre o monge Iryeon
      summary: Morreu octogenário Iryeon, cujo Samguk Yusa preservou o mito de Dangun e os antigos cantos de Silla. Sua estupa e sua estela permanecem no Templo Ingaksa, em Gunwi, onde passou os últimos anos.
    vi:
      title: Nhà sư Iryeon viên tịch
      summary: Iryeon, người lưu giữ thần thoại Dangun và ca dao cổ Silla trong Tam quốc di sự, viên tịch khi đã ngoài tám mươi. Tháp mộ và bia của ông vẫn ở Chùa Ingaksa tại Gunwi, nơi ông sống những năm cuối đời.
    th:
      title: พระอีรยอนมรณภาพ
      summary: พระอีรยอน ผู้บันทึกตำนานทันกุนและบทเพลงโบราณของชิลลาไว้ในซัมกุกยูซา มรณภาพในวัยแปดสิบกว่าปี สถูปและศิลาจารึกของท่านยังอยู่ที่วัดอินกักซาในคุนวีซึ่งท่านพำนักในบั้นปลาย
    id:
      title: Biksu Iryeon wafat
      summary: Iryeon, yang melestarikan mitos Dangun dan nyanyian kuno Silla dalam Samguk Yusa, wafat pada usia delapan puluhan. Stupa dan prasastinya masih ada di Kuil Ingaksa di Gunwi, tempat ia melewatkan masa tuanya.
