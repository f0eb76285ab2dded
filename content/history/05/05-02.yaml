- id: 1903-siheung-mine-founded
  year: 1903
  calendar: gregorian
  placeIds: [tour-2649975]
  source:
    dataset: kowiki-article
    reference: 광명동굴
  texts:
    ko:
      title: 광명동굴의 첫 기록
      summary: 서울 남서쪽 가학리에 시흥광산이 설립되었다는 기록이 이 날짜로 남아 있습니다. 1972년까지 금과 은, 구리, 아연을 캐던 갱도는 새우젓 창고를 거쳐 지금의 광명동굴이 되었습니다.
    en:
      title: The first record of Gwangmyeong's mine
      summary: The earliest record of the Siheung Mine, southwest of Seoul, dates its founding to this day. Its tunnels yielded gold, silver, copper and zinc until 1972, then stored salted shrimp, and now welcome visitors as Gwangmyeong Cave.
    ja:
      title: 光明洞窟の最初の記録
      summary: ソウル南西の始興鉱山は、最も古い記録でこの日に設立されたとされます。1972年まで金、銀、銅、亜鉛を産した坑道は、アミの塩辛の倉庫を経て、いまは光明洞窟として公開されています。
    zh-Hans:
      title: 光明洞窟的最早记录
      summary: 据最早的记录，首尔西南的始兴矿山于这一天设立。坑道到1972年为止出产金、银、铜和锌，后来用于存放虾酱，如今作为光明洞窟迎接游客。
    es:
      title: Primer registro de la mina de Gwangmyeong
      summary: El documento más antiguo de la mina de Siheung, al suroeste de Seúl, fecha este día su fundación. Sus galerías dieron oro, plata, cobre y zinc hasta 1972, luego almacenaron camarón en salazón y hoy se visitan como Cueva de Gwangmyeong.
    pt:
      title: Primeiro registro da mina de Gwangmyeong
      summary: O registro mais antigo da mina de Siheung, a sudoeste de Seul, data deste dia sua fundação. As galerias deram ouro, prata, cobre e zinco até 1972, depois guardaram camarão salgado e hoje recebem visitantes como Caverna de Gwangmyeong.
    vi:
      title: Ghi chép đầu tiên về mỏ Gwangmyeong
      summary: Tư liệu sớm nhất ghi mỏ Siheung ở tây nam Seoul được thành lập vào ngày này. Các đường hầm cho vàng, bạc, đồng và kẽm đến năm 1972, sau làm kho mắm tép, và nay đón khách với tên Hang Gwangmyeong.
    th:
      title: บันทึกแรกของเหมืองควังมยอง
      summary: บันทึกเก่าที่สุดระบุว่าเหมืองชีฮึงทางตะวันตกเฉียงใต้ของโซลก่อตั้งในวันนี้ อุโมงค์ให้ทอง เงิน ทองแดง และสังกะสีจนถึง ค.ศ. 1972 ต่อมาใช้เก็บกุ้งหมักเกลือ และปัจจุบันเปิดให้ชมในชื่อถ้ำควังมยอง
    id:
      title: Catatan pertama tambang Gwangmyeong
      summary: Catatan tertua menyebut Tambang Siheung di barat daya Seoul didirikan pada hari ini. Terowongannya menghasilkan emas, perak, tembaga, dan seng hingga 1972, lalu menjadi gudang udang asin, dan kini dikunjungi sebagai Gua Gwangmyeong.
