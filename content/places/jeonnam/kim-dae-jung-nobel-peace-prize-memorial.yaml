id: tour-1994953
region: jeonnam
lat: 34.782835
lng: 126.392274
address: 전남광주통합특별시 목포시 삼학로92번길 68
importance: 2
category: history
placeType: museum
era: modern
closedWeekdays: [monday]
texts:
  ko:
    name: 김대중 노벨평화상 기념관
    description: 납치와 투옥, 사형 선고를 견뎌 낸 야당 정치인이 대통령이 되고, 2000년에는 한국인 최초의 노벨상 수상자가 되었습니다. 신안의 섬에서 태어난 김대중은 이곳 목포에서 학교를 다니고 정치의 기반을 닦았습니다. 노벨위원회는 민주주의와 인권을 위한 사십여 년의 노력과 첫 남북정상회담으로 이어진 화해 정책을 높이 평가했습니다. 네 개의 전시실은 수상의 배경과 그의 생애, 재임 오 년을 차례로 보여 줍니다. 관람 뒤에는 항구가 보이는 삼학도 공원을 걸어 보시기 바랍니다.
  en:
    name: Kim Dae-jung Nobel Peace Prize Memorial
    description: An opposition leader who survived kidnapping, prison and a death sentence went on to become president and, in 2000, Korea's first Nobel laureate. Born on a nearby island, Kim Dae-jung went to school in Mokpo and built his political base here. The prize honoured four decades of work for democracy and human rights, and the reconciliation that led to the first summit between the Koreas. Four galleries cover the award, his life and his five years in office. Afterward, stroll through harbourside Samhakdo Park.
  ja:
    name: 金大中ノーベル平和賞記念館
    description: 拉致や投獄、死刑判決を乗り越えた野党の指導者が大統領となり、2000年には韓国人初のノーベル賞受賞者となりました。近くの島に生まれた金大中は、ここ木浦で学び、政治の地盤を築きました。受賞の理由は、四十年余りにわたる民主主義と人権のための活動と、初の南北首脳会談につながった和解への努力です。四つの展示室が、受賞の背景と生涯、在任五年間を紹介します。見学の後は、港に面した三鶴島公園を歩いてみてください。
  zh-Hans:
    name: 金大中诺贝尔和平奖纪念馆
    description: 一位历经绑架、牢狱和死刑判决的在野党领袖后来当选总统，并在2000年成为韩国首位诺贝尔奖得主。金大中出生于附近的海岛，在木浦求学，也在这里打下政治根基。这一奖项表彰他四十余年为民主与人权所作的努力，以及促成首次南北首脑会谈的和解政策。四间展厅介绍获奖背景、他的生平和五年任期。参观之后，不妨到港口边的三鹤岛公园走走。
  es:
    name: Memorial del Premio Nobel de la Paz Kim Dae-jung
    description: Un líder opositor que sobrevivió a un secuestro, la cárcel y una condena a muerte llegó a presidente y, en 2000, a primer Nobel de Corea. Nacido en una isla cercana, Kim Dae-jung estudió en Mokpo y forjó aquí su base política. El premio reconoció cuatro décadas de lucha por la democracia y los derechos humanos, y la reconciliación que condujo a la primera cumbre intercoreana. Cuatro salas recorren el galardón, su vida y sus cinco años de mandato. Después, pasee por el parque Samhakdo, junto al puerto.
  pt:
    name: Memorial do Prêmio Nobel da Paz Kim Dae-jung
    description: Um líder da oposição que sobreviveu a sequestro, prisão e sentença de morte tornou-se presidente e, em 2000, o primeiro Nobel da Coreia. Nascido numa ilha próxima, Kim Dae-jung estudou em Mokpo e formou aqui sua base política. O prêmio reconheceu quatro décadas de luta pela democracia e pelos direitos humanos, além da reconciliação que levou à primeira cúpula entre as Coreias. Quatro salas tratam do prêmio, de sua vida e de seus cinco anos de mandato. Depois, passeie pelo parque Samhakdo, junto ao porto.
  vi:
    name: Nhà lưu niệm giải Nobel Hòa bình Kim Dae-jung
    description: Một lãnh tụ đối lập từng bị bắt cóc, cầm tù và kết án tử hình đã trở thành tổng thống, rồi năm 2000 là người Hàn đầu tiên nhận giải Nobel. Sinh trên một hòn đảo gần đây, Kim Dae-jung đi học và gây dựng nền tảng chính trị ở Mokpo. Giải thưởng ghi nhận bốn thập niên đấu tranh cho dân chủ, nhân quyền cùng nỗ lực hòa giải dẫn tới hội nghị thượng đỉnh liên Triều đầu tiên. Bốn phòng trưng bày giới thiệu giải thưởng, cuộc đời và năm năm cầm quyền của ông. Sau đó, hãy dạo công viên Samhakdo bên cảng.
  th:
    name: หอรำลึกรางวัลโนเบลสันติภาพคิมแดจุง
    description: ผู้นำฝ่ายค้านที่รอดจากการลักพาตัว การจองจำ และโทษประหาร ได้เป็นประธานาธิบดี และใน ค.ศ. 2000 ก็เป็นชาวเกาหลีคนแรกที่รับรางวัลโนเบล คิมแดจุงเกิดบนเกาะใกล้เคียง เรียนหนังสือและสร้างฐานการเมืองที่มกโพ รางวัลนี้ยกย่องการต่อสู้เพื่อประชาธิปไตยและสิทธิมนุษยชนกว่าสี่สิบปี รวมถึงการปรองดองที่นำไปสู่การประชุมสุดยอดสองเกาหลีครั้งแรก ห้องจัดแสดงสี่ห้องเล่าเรื่องรางวัล ชีวิต และห้าปีในตำแหน่งของเขา ชมแล้วลองเดินเล่นที่สวนซัมฮักโดริมท่าเรือ
  id:
    name: Gedung Peringatan Nobel Perdamaian Kim Dae-jung
    description: Seorang pemimpin oposisi yang selamat dari penculikan, penjara, dan vonis mati akhirnya menjadi presiden dan, pada 2000, peraih Nobel pertama dari Korea. Lahir di pulau terdekat, Kim Dae-jung bersekolah di Mokpo dan membangun basis politiknya di sini. Hadiah itu menghargai empat dasawarsa perjuangan demi demokrasi dan hak asasi, serta rekonsiliasi yang melahirkan pertemuan puncak pertama kedua Korea. Empat galeri mengulas penghargaan, hidup, dan lima tahun pemerintahannya. Sesudahnya, berjalanlah di Taman Samhakdo di tepi pelabuhan.
