- id: 1433-banquet-for-the-elderly
  year: 1433
  calendar: gregorian
  lunarDate: { year: 1433, month: 8, day: 3, isLeapMonth: true }
  placeIds: [tour-126508]
  source:
    dataset: annals
    reference: wda_11508103_002
  texts:
    ko:
      title: 세종, 노인들에게 잔치를 베풀다
      summary: 세종이 나이 든 백성들을 경복궁 근정전으로 불러 양로연을 열었습니다. 임금은 노인들이 힘들지 않도록 자신에게 절을 하지 말라고 명했습니다.
    en:
      title: Sejong gives a banquet for the elderly
      summary: King Sejong invited aged subjects to a feast at Geunjeongjeon, the throne hall of Gyeongbokgung Palace. To spare them the effort, he ordered that his guests should not perform the customary bows before him.
    ja:
      title: 世宗が敬老の宴を開く
      summary: 世宗が高齢の人々を景福宮の勤政殿に招いて宴を開きました。王は老人たちをいたわり、自分への拝礼はしなくてよいと命じました。
    zh-Hans:
      title: 世宗设养老宴
      summary: 世宗在景福宫勤政殿设宴款待年迈的臣民。为免老人劳累，他下令不必向自己行拜礼。
    es:
      title: Sejong ofrece un banquete a los ancianos
      summary: El rey Sejong invitó a sus súbditos ancianos a un festín en Geunjeongjeon, la sala del trono del Palacio Gyeongbokgung. Para ahorrarles el esfuerzo, ordenó que los invitados no le hicieran las reverencias de costumbre.
    pt:
      title: Sejong oferece um banquete aos idosos
      summary: O rei Sejong convidou súditos idosos para uma festa em Geunjeongjeon, a sala do trono do Palácio Gyeongbokgung. Para poupá-los do esforço, ordenou que os convidados não lhe fizessem as reverências de costume.
    vi:
      title: Vua Sejong đãi tiệc người già
      summary: Vua Sejong mời các bậc cao niên dự yến tại chính điện Geunjeongjeon của Cung điện Gyeongbokgung. Để các cụ đỡ nhọc, ông truyền cho khách không phải quỳ lạy theo lệ.
    th:
      title: พระเจ้าเซจงเลี้ยงผู้สูงอายุ
      summary: พระเจ้าเซจงเชิญราษฎรสูงวัยมางานเลี้ยงที่ท้องพระโรงคึนจองจอนในพระราชวังคยองบกกุง พระองค์รับสั่งไม่ให้ผู้เฒ่าต้องหมอบคำนับตามธรรมเนียมเพื่อไม่ให้ลำบาก
    id:
      title: Sejong menjamu para lansia
      summary: Raja Sejong mengundang rakyat lanjut usia berpesta di Geunjeongjeon, balairung Istana Gyeongbokgung. Agar mereka tidak kepayahan, ia memerintahkan para tamu tak perlu bersujud di hadapannya seperti lazimnya.
