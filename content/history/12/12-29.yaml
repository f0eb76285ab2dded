- id: 1639-qing-demands-walls-razed
  year: 1639
  calendar: gregorian
  lunarDate: { year: 1639, month: 12, day: 6 }
  placeIds: [tour-125449]
  source:
    dataset: annals
    reference: wpa_11712006_002
  texts:
    ko:
      title: 청 사신, 남한산성을 허물라 하다
      summary: 청나라 사신이 조선이 고쳐 쌓은 남한산성을 허물라고 요구했습니다. 세 해 전 겨울 이 성에서 버티다 항복한 인조는 성을 보수하지 않겠다는 조건을 받아들인 바 있었습니다.
    en:
      title: A Qing envoy orders new walls torn down
      summary: A Qing envoy demanded that Joseon demolish the defences it had rebuilt at Namhansanseong. King Injo, who had surrendered after a siege there three winters earlier, had been made to promise not to repair his fortresses.
    ja:
      title: 清の使節、南漢山城の破却を要求
      summary: 清の使節が、朝鮮が修築した南漢山城を壊すよう求めました。三年前の冬にこの城で包囲されて降伏した仁祖は、城を修理しないと約束させられていました。
    zh-Hans:
      title: 清使要求拆毁南汉山城
      summary: 清朝使臣要求朝鲜拆除改筑的南汉山城工事。三年前的冬天，仁祖在此被围后投降，曾被迫承诺不再修城。
    es:
      title: Un enviado Qing exige derribar murallas
      summary: Un enviado Qing exigió a Joseon demoler las defensas rehechas en Namhansanseong. El rey Injo, rendido tras ser sitiado allí tres inviernos antes, había tenido que prometer no reparar sus fortalezas.
    pt:
      title: Um enviado Qing exige derrubar muralhas
      summary: Um enviado Qing exigiu que Joseon demolisse as defesas refeitas em Namhansanseong. O rei Injo, rendido após ser sitiado ali três invernos antes, tivera de prometer não reparar suas fortalezas.
    vi:
      title: Sứ Thanh đòi phá thành
      summary: Sứ thần nhà Thanh đòi Joseon phá phần thành mới sửa ở Namhansanseong. Ba mùa đông trước, vua Injo đầu hàng sau khi bị vây tại đây và phải hứa không tu sửa thành lũy.
    th:
      title: ทูตชิงสั่งรื้อกำแพง
      summary: ทูตชิงเรียกร้องให้โชซอนรื้อแนวป้องกันที่ซ่อมใหม่ของนัมฮันซันซอง สามฤดูหนาวก่อน พระเจ้าอินโจยอมแพ้หลังถูกล้อมที่นี่และต้องสัญญาว่าจะไม่ซ่อมป้อม
    id:
      title: Utusan Qing menuntut tembok dirobohkan
      summary: Utusan Qing menuntut Joseon membongkar pertahanan yang diperbaiki di Namhansanseong. Raja Injo, yang menyerah usai dikepung di sana tiga musim dingin sebelumnya, telah dipaksa berjanji tidak memperbaiki benteng.
