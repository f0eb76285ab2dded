- id: 1894-battle-of-hwangtohyeon
  year: 1894
  calendar: gregorian
  lunarDate: { year: 1894, month: 4, day: 7 }
  placeIds: [tour-126380]
  source:
    dataset: web
    reference: http://www.tournews21.com/news/articleView.html?idxno=30026
  texts:
    ko:
      title: 황토현 전투
      summary: 전봉준이 이끄는 동학 농민군이 정읍의 황토 언덕에서 전라 감영군을 무찔러 첫 큰 승리를 거두었습니다. 농민군은 그달에 전주성까지 차지했고, 이날은 지금 동학 농민 혁명 기념일입니다.
    en:
      title: The peasants' victory at Hwangtohyeon
      summary: The Donghak peasant army under Jeon Bong-jun routed provincial troops on a hill of yellow earth in Jeongeup, its first major victory. It took Jeonju before the month was out, and the date is now the revolution's national memorial day.
    ja:
      title: 黄土峴の戦い
      summary: 全琫準の率いる東学農民軍が井邑の黄土の丘で地方の官軍を破り、初の大勝利を収めました。農民軍はその月のうちに全州を占領し、この日はいま東学農民革命の記念日です。
    zh-Hans:
      title: 黄土岘之战
      summary: 全琫准率领的东学农民军在井邑的黄土山岗击溃地方官军，取得首场大胜。农民军当月便攻下全州，这一天如今是东学农民革命纪念日。
    es:
      title: Victoria campesina en Hwangtohyeon
      summary: El ejército campesino Donghak de Jeon Bong-jun derrotó a las tropas provinciales en una colina de tierra ocre de Jeongeup, su primera gran victoria. Tomó Jeonju antes de fin de mes, y la fecha es hoy el día nacional de aquella revolución.
    pt:
      title: Vitória camponesa em Hwangtohyeon
      summary: O exército camponês Donghak de Jeon Bong-jun derrotou as tropas provinciais numa colina de terra ocre em Jeongeup, sua primeira grande vitória. Tomou Jeonju antes do fim do mês, e a data é hoje o dia nacional daquela revolução.
    vi:
      title: Chiến thắng Hwangtohyeon
      summary: Nghĩa quân nông dân Donghak của Jeon Bong-jun đánh tan quân tỉnh trên ngọn đồi đất vàng ở Jeongeup, giành thắng lợi lớn đầu tiên. Họ chiếm Jeonju ngay trong tháng, và ngày này nay là ngày kỷ niệm quốc gia của cuộc cách mạng.
    th:
      title: ชัยชนะของชาวนาที่ฮวังโทฮยอน
      summary: กองทัพชาวนาทงฮักของชอนบงจุนตีทหารมณฑลแตกพ่ายบนเนินดินเหลืองในชองอึบ เป็นชัยชนะใหญ่ครั้งแรก พวกเขายึดชอนจูได้ภายในเดือนนั้น และวันนี้เป็นวันรำลึกการปฏิวัติระดับชาติ
    id:
      title: Kemenangan petani di Hwangtohyeon
      summary: Laskar petani Donghak pimpinan Jeon Bong-jun memukul mundur pasukan provinsi di bukit tanah kuning di Jeongeup, kemenangan besar pertamanya. Mereka merebut Jeonju pada bulan itu juga, dan tanggal ini kini menjadi hari peringatan nasional revolusi tersebut.
