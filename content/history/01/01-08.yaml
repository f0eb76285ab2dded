- id: 1932-lee-bong-chang-in-tokyo
  year: 1932
  calendar: gregorian
  placeIds: [tour-127643]
  source:
    dataset: kowiki-article
    reference: 이봉창 의거
  texts:
    ko:
      title: 이봉창 의거
      summary: 한인애국단원 이봉창이 도쿄에서 히로히토 일왕의 행렬에 수류탄을 던졌으나 명중시키지 못했고, 그해 가을 처형되었습니다. 유해는 광복 뒤 돌아와 효창공원 삼의사 묘역에 모셔졌습니다.
    en:
      title: Lee Bong-chang strikes in Tokyo
      summary: Independence activist Lee Bong-chang threw a grenade at Emperor Hirohito's procession in Tokyo, missed his target and was executed that autumn. After liberation his remains were brought back to the Graves of the Three Patriots in Hyochang Park.
    ja:
      title: 李奉昌の桜田門事件
      summary: 独立運動家の李奉昌が東京で昭和天皇の車列に手榴弾を投げましたが命中せず、その年の秋に処刑されました。遺骨は解放後に戻り、孝昌公園の三義士墓域に葬られました。
    zh-Hans:
      title: 李奉昌东京投弹
      summary: 独立运动家李奉昌在东京向裕仁天皇的车队投掷手榴弹，未能命中，同年秋天被处死。光复后，他的遗骨被迎回，安葬在孝昌公园的三义士墓。
    es:
      title: Lee Bong-chang actúa en Tokio
      summary: El independentista Lee Bong-chang lanzó una granada contra la comitiva del emperador Hirohito en Tokio, falló y fue ejecutado ese otoño. Tras la liberación, sus restos fueron llevados a las Tumbas de los Tres Patriotas, en el Parque Hyochang.
    pt:
      title: Lee Bong-chang age em Tóquio
      summary: O ativista da independência Lee Bong-chang lançou uma granada contra o cortejo do imperador Hirohito em Tóquio, errou o alvo e foi executado naquele outono. Após a libertação, seus restos foram levados aos Túmulos dos Três Patriotas, no Parque Hyochang.
    vi:
      title: Lee Bong-chang hành động ở Tokyo
      summary: Nhà hoạt động độc lập Lee Bong-chang ném lựu đạn vào đoàn xe của Nhật hoàng Hirohito ở Tokyo nhưng không trúng và bị xử tử mùa thu năm đó. Sau giải phóng, di cốt ông được đưa về khu mộ Ba Nghĩa sĩ trong Công viên Hyochang.
    th:
      title: อีบงชางลงมือในโตเกียว
      summary: อีบงชาง นักต่อสู้เพื่อเอกราช ขว้างระเบิดใส่ขบวนเสด็จของจักรพรรดิฮิโรฮิโตะในโตเกียวแต่พลาดเป้า และถูกประหารในฤดูใบไม้ร่วงปีนั้น หลังได้เอกราช อัฐิของเขาถูกนำกลับมาฝังที่สุสานสามวีรชนในสวนฮโยชาง
    id:
      title: Aksi Lee Bong-chang di Tokyo
      summary: Pejuang kemerdekaan Lee Bong-chang melempar granat ke iring-iringan Kaisar Hirohito di Tokyo, tetapi meleset, dan ia dieksekusi pada musim gugur tahun itu. Setelah kemerdekaan, jenazahnya dipulangkan ke Makam Tiga Patriot di Taman Hyochang.
