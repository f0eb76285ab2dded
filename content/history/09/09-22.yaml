- id: 1610-donguibogam-completed
  year: 1610
  calendar: gregorian
  lunarDate: { year: 1610, month: 8, day: 6 }
  placeIds: [tour-2620990]
  source:
    dataset: annals
    reference: woa_10208006_003
  texts:
    ko:
      title: 허준, 동의보감을 완성하다
      summary: 어의 허준이 전란과 유배 속에서도 십수 년을 이어 쓴 의서 스물다섯 권을 바치자, 광해군은 말을 내리고 간행을 서두르게 했습니다. 산청 동의보감촌은 이 책을 주제로 꾸민 곳입니다.
    en:
      title: Heo Jun completes the Donguibogam
      summary: Royal physician Heo Jun presented the twenty-five-volume medical encyclopedia he had written through war and exile, and was rewarded with a horse. Donguibogam Village in Sancheong is devoted to the book and its remedies.
    ja:
      title: 許浚が東医宝鑑を完成
      summary: 侍医の許浚が、戦乱と流刑の中で書き続けた全二十五巻の医書を献上し、褒美に馬を賜りました。山清の東医宝鑑村は、この書とその療法をテーマにした施設です。
    zh-Hans:
      title: 许浚完成《东医宝鉴》
      summary: 御医许浚进呈了历经战乱与流放写成的二十五卷医书，获赐骏马。山清的东医宝鉴村就是以这部书及其疗法为主题而建的。
    es:
      title: Heo Jun termina el Donguibogam
      summary: El médico real Heo Jun entregó la enciclopedia de medicina de veinticinco tomos que escribió entre guerra y destierro, y recibió un caballo como premio. La Aldea Donguibogam de Sancheong está dedicada al libro y a sus remedios.
    pt:
      title: Heo Jun conclui o Donguibogam
      summary: O médico real Heo Jun entregou a enciclopédia de medicina de vinte e cinco volumes escrita entre guerra e exílio, e ganhou um cavalo como prêmio. A Vila Donguibogam, em Sancheong, é dedicada ao livro e a seus remédios.
    vi:
      title: Heo Jun hoàn thành Đông y bảo giám
      summary: Ngự y Heo Jun dâng bộ y thư hai mươi lăm quyển viết qua chiến loạn và lưu đày, được vua ban ngựa. Làng Donguibogam ở Sancheong lấy bộ sách này cùng các bài thuốc trong đó làm chủ đề.
    th:
      title: ฮอจุนเขียนทงอึยโพกัมเสร็จ
      summary: หมอหลวงฮอจุนถวายตำราแพทย์ยี่สิบห้าเล่มที่เขียนผ่านสงครามและการเนรเทศ และได้รับพระราชทานม้า หมู่บ้านทงอึยโพกัมในซันชองสร้างขึ้นเพื่อเล่าเรื่องตำรานี้และตำรับยาในเล่ม
    id:
      title: Heo Jun merampungkan Donguibogam
      summary: Tabib istana Heo Jun menyerahkan ensiklopedia medis dua puluh lima jilid yang ditulisnya di tengah perang dan pengasingan, lalu dihadiahi kuda. Desa Donguibogam di Sancheong dipersembahkan bagi buku itu dan ramuannya.
