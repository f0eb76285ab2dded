- id: 2002-world-cup-park-opens
  year: 2002
  calendar: gregorian
  placeIds: [tour-128021]
  source:
    dataset: kowiki-article
    reference: 월드컵공원
  texts:
    ko:
      title: 월드컵공원 개장
      summary: 월드컵 개막을 한 달 앞두고 서울의 새 경기장 곁에 월드컵공원이 문을 열었습니다. 9년 전까지 쓰레기 매립장이던 땅에는 그 뒤 풀과 나무가 자라고 새와 맹꽁이가 돌아왔습니다.
    en:
      title: World Cup Park opens
      summary: A month before the football World Cup began, a vast park opened beside Seoul's new stadium. Until nine years earlier the land had been the city's rubbish dump, and grasses, birds and even frogs have since returned to it.
    ja:
      title: ワールドカップ公園が開園
      summary: サッカーのワールドカップ開幕の1か月前、ソウルの新しい競技場の隣に広大な公園が開園しました。9年前までごみの埋立地だった土地には、その後、草木や鳥、カエルまでもが戻ってきました。
    zh-Hans:
      title: 世界杯公园开园
      summary: 世界杯足球赛开幕前一个月，首尔新体育场旁的大型公园开放。这片土地九年前还是垃圾填埋场，此后草木、鸟类乃至蛙类都回来了。
    es:
      title: Abre el Parque de la Copa del Mundo
      summary: Un mes antes del Mundial de fútbol se abrió un enorme parque junto al nuevo estadio de Seúl. Hasta nueve años antes había sido el vertedero de la ciudad, y desde entonces han vuelto las hierbas, las aves y hasta las ranas.
    pt:
      title: Abre o Parque da Copa do Mundo
      summary: Um mês antes da Copa do Mundo, um enorme parque foi aberto ao lado do novo estádio de Seul. Até nove anos antes a área era o lixão da cidade, e desde então voltaram o capim, as aves e até as rãs.
    vi:
      title: Công viên World Cup mở cửa
      summary: Một tháng trước khi World Cup khai mạc, một công viên rộng lớn mở cửa cạnh sân vận động mới của Seoul. Chín năm trước đó nơi này còn là bãi rác, và từ ấy cỏ cây, chim chóc, cả ếch nhái đã quay về.
    th:
      title: เปิดสวนเวิลด์คัพ
      summary: หนึ่งเดือนก่อนฟุตบอลโลกเริ่ม สวนขนาดใหญ่เปิดข้างสนามกีฬาแห่งใหม่ของโซล เมื่อเก้าปีก่อนที่นี่ยังเป็นบ่อขยะของเมือง และนับแต่นั้นหญ้า นก แม้แต่อึ่งอ่างก็กลับมา
    id:
      title: Taman Piala Dunia dibuka
      summary: Sebulan sebelum Piala Dunia dimulai, sebuah taman luas dibuka di samping stadion baru Seoul. Sembilan tahun sebelumnya lahan itu masih tempat pembuangan sampah kota, dan sejak itu rumput, burung, bahkan katak telah kembali.
