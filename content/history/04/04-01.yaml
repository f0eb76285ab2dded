- id: 1919-aunae-market-rally
  year: 1919
  calendar: gregorian
  placeIds: [tour-125926, tour-130152]
  source:
    dataset: tourapi
    reference: '1828605'
  texts:
    ko:
      title: 아우내 장터의 만세
      summary: 열여섯 살 학생 유관순이 고향 천안의 아우내 장터에서 3천여 명과 함께 독립 만세를 외쳤고, 헌병의 진압에 부모를 잃었습니다. 이듬해 서대문형무소에서 숨진 그를 고향의 유적이 기립니다.
    en:
      title: Yu Gwan-sun at Aunae Market
      summary: Yu Gwan-sun, a sixteen-year-old student, helped lead three thousand people in an independence rally at Aunae Market, where military police killed both her parents. She died in Seodaemun Prison the next year, and a memorial site honours her in her native Cheonan.
    ja:
      title: アウネ市場の万歳デモ
      summary: '16歳の学生、柳寛順がアウネ市場で約3000人の独立デモの先頭に立ち、憲兵の鎮圧で両親を失いました。翌年、西大門刑務所で亡くなった彼女を、故郷の天安の史跡がしのんでいます。'
    zh-Hans:
      title: 并川集市的万岁声
      summary: 十六岁的学生柳宽顺在并川集市带领约三千人高呼独立万岁，父母都在宪兵镇压中遇难。她于次年死在西大门刑务所，故乡天安建有纪念她的遗址。
    es:
      title: Yu Gwan-sun en el mercado de Aunae
      summary: Yu Gwan-sun, estudiante de dieciséis años, encabezó a tres mil personas en una marcha independentista en el mercado de Aunae, donde la policía militar mató a sus padres. Murió al año siguiente en la Prisión de Seodaemun, y un memorial la honra en su Cheonan natal.
    pt:
      title: Yu Gwan-sun no mercado de Aunae
      summary: Yu Gwan-sun, estudante de dezesseis anos, liderou três mil pessoas num ato pela independência no mercado de Aunae, onde a polícia militar matou seus pais. Ela morreu no ano seguinte na Prisão de Seodaemun, e um memorial a homenageia em Cheonan, sua terra.
    vi:
      title: Yu Gwan-sun ở chợ Aunae
      summary: Nữ sinh mười sáu tuổi Yu Gwan-sun tham gia dẫn đầu ba nghìn người biểu tình đòi độc lập ở chợ Aunae, nơi hiến binh sát hại cả cha mẹ cô. Cô mất trong Nhà tù Seodaemun năm sau, và được tưởng niệm tại quê nhà Cheonan.
    th:
      title: ยูกวันซุนที่ตลาดอาอูแน
      summary: ยูกวันซุน นักเรียนวัยสิบหก ร่วมนำคนสามพันคนชุมนุมเรียกร้องเอกราชที่ตลาดอาอูแน และพ่อแม่ของเธอถูกสารวัตรทหารสังหาร เธอเสียชีวิตในเรือนจำซอแดมุนปีถัดมา และมีอนุสรณ์สถานที่ชอนันบ้านเกิด
    id:
      title: Yu Gwan-sun di Pasar Aunae
      summary: Yu Gwan-sun, siswi enam belas tahun, ikut memimpin tiga ribu orang menuntut kemerdekaan di Pasar Aunae, tempat polisi militer menewaskan kedua orang tuanya. Ia wafat di Penjara Seodaemun setahun kemudian dan dikenang di kampung halamannya, Cheonan.
