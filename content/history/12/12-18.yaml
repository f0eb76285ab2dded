- id: 2007-dongdaemun-ballpark-demolished
  year: 2007
  calendar: gregorian
  placeIds: [tour-2470006]
  source:
    dataset: kowiki-article
    reference: 동대문야구장
  texts:
    ko:
      title: 동대문야구장 철거가 시작되다
      summary: 고교 야구의 요람이자 1982년 프로야구의 첫 경기가 열린 구장이 반대 속에 헐리기 시작했습니다. 그 일대에 들어선 동대문디자인플라자 곁에는 옛 운동장의 조명탑이 남아 있습니다.
    en:
      title: Dongdaemun's ballpark comes down
      summary: Despite protests, demolition began at the home of high school baseball, where Korea's first professional game was played in 1982. Dongdaemun Design Plaza now covers the old sports complex, whose floodlight towers still stand beside it.
    ja:
      title: 東大門野球場の解体が始まる
      summary: 高校野球の聖地で、1982年にプロ野球の初試合が行われた球場の解体が、反対の中で始まりました。跡地の東大門デザインプラザの脇には、旧運動場の照明塔が残ります。
    zh-Hans:
      title: 东大门棒球场开始拆除
      summary: 这座高中棒球圣地、1982年职业棒球首战的举办地，在反对声中开始拆除。原址建起的东大门设计广场旁，仍保留着旧运动场的照明塔。
    es:
      title: Derriban el estadio de Dongdaemun
      summary: Pese a las protestas, empezó a demolerse la cuna del béisbol escolar, sede del primer partido profesional de Corea en 1982. La Dongdaemun Design Plaza ocupa hoy el antiguo complejo deportivo, cuyas torres de iluminación siguen a su lado.
    pt:
      title: O estádio de Dongdaemun vem abaixo
      summary: Apesar dos protestos, começou a demolição do berço do beisebol escolar, palco do primeiro jogo profissional da Coreia em 1982. A Dongdaemun Design Plaza ocupa hoje o antigo complexo esportivo, cujas torres de iluminação continuam ao lado.
    vi:
      title: Phá dỡ sân bóng chày Dongdaemun
      summary: Bất chấp phản đối, cái nôi bóng chày học đường, nơi có trận chuyên nghiệp đầu tiên năm 1982, bắt đầu bị dỡ. Dongdaemun Design Plaza nay nằm trên nền khu thể thao cũ, bên cạnh vẫn còn những cột đèn pha năm xưa.
    th:
      title: รื้อสนามเบสบอลทงแดมุน
      summary: แม้มีเสียงค้าน สนามเบสบอลมัธยมอันเป็นตำนานและที่จัดเกมอาชีพนัดแรกใน ค.ศ. 1982 ก็เริ่มถูกรื้อ ปัจจุบันทงแดมุนดีไซน์พลาซาตั้งอยู่แทนที่สนามกีฬาเดิม โดยยังเหลือเสาไฟส่องสนามอยู่ข้าง ๆ
    id:
      title: Stadion bisbol Dongdaemun dibongkar
      summary: Meski diprotes, rumah bisbol sekolah dan lokasi laga profesional pertama Korea pada 1982 mulai dibongkar. Dongdaemun Design Plaza kini menempati bekas kompleks olahraga itu, dan menara lampu sorotnya masih berdiri di sampingnya.
