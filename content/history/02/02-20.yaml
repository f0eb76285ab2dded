- id: 1897-gojong-moves-to-deoksugung
  year: 1897
  calendar: gregorian
  placeIds: [tour-126509]
  source:
    dataset: annals
    reference: wza_13402020_001
  texts:
    ko:
      title: 고종, 경운궁으로 돌아오다
      summary: 고종이 러시아공사관 생활 1년을 끝내고 외국 공사관들 곁의 경운궁으로 거처를 옮겼습니다. 오늘날의 덕수궁인 이곳은 그해 가을 선포된 대한제국의 황궁이 되었습니다.
    en:
      title: Gojong moves to Deoksugung
      summary: After a year in the Russian legation, King Gojong moved into Gyeongungung, a palace sheltered among the foreign missions. Known today as Deoksugung, it became the seat of the Korean Empire that he proclaimed that autumn.
    ja:
      title: 高宗が慶運宮へ還る
      summary: 高宗はロシア公使館での1年を終え、各国の公使館に囲まれた慶運宮へ移りました。今日の徳寿宮であるこの宮殿は、その年の秋に宣言された大韓帝国の皇宮となりました。
    zh-Hans:
      title: 高宗移居庆运宫
      summary: 高宗结束在俄国公使馆一年的生活，迁入紧邻各国使馆的庆运宫。这里就是今天的德寿宫，同年秋天成为新宣告成立的大韩帝国的皇宫。
    es:
      title: Gojong se instala en Deoksugung
      summary: Tras un año en la legación rusa, el rey Gojong se trasladó a Gyeongungung, un palacio resguardado entre misiones extranjeras. Hoy llamado Deoksugung, se convirtió en la sede del Imperio coreano que proclamó aquel otoño.
    pt:
      title: Gojong se muda para Deoksugung
      summary: Após um ano na legação russa, o rei Gojong mudou-se para Gyeongungung, um palácio abrigado entre missões estrangeiras. Hoje chamado Deoksugung, ele se tornou a sede do Império Coreano, proclamado naquele outono.
    vi:
      title: Vua Gojong dời về Deoksugung
      summary: Sau một năm ở công sứ quán Nga, vua Gojong dời về Gyeongungung, cung điện nằm giữa các sứ quán nước ngoài. Nơi nay là Deoksugung ấy trở thành hoàng cung của Đế quốc Đại Hàn được tuyên bố mùa thu năm đó.
    th:
      title: พระเจ้าโคจงย้ายสู่ท็อกซูกุง
      summary: หลังประทับในสถานอัครราชทูตรัสเซียหนึ่งปี พระเจ้าโคจงย้ายไปวังคยองอุนกุงซึ่งอยู่ท่ามกลางสถานทูตต่างชาติ วังที่ปัจจุบันชื่อท็อกซูกุงนี้กลายเป็นศูนย์กลางของจักรวรรดิเกาหลีที่ทรงสถาปนาในฤดูใบไม้ร่วงปีนั้น
    id:
      title: Gojong pindah ke Deoksugung
      summary: Setelah setahun di kedutaan Rusia, Raja Gojong pindah ke Gyeongungung, istana yang terlindung di antara perwakilan asing. Istana yang kini bernama Deoksugung itu menjadi pusat Kekaisaran Korea yang ia proklamasikan pada musim gugur.
