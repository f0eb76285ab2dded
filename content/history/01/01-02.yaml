- id: 1640-namhansanseong-works-dismantled
  year: 1640
  calendar: gregorian
  lunarDate: { year: 1639, month: 12, day: 10 }
  placeIds: [tour-125449]
  source:
    dataset: annals
    reference: wpa_11712010_003
  texts:
    ko:
      title: 남한산성을 헐라는 명
      summary: 조선이 다시 쌓은 남한산성의 방어 시설을 청의 요구에 따라 헐게 했습니다. 3년 전 인조가 이 성에서 나와 항복할 때 성을 수리하지 않겠다고 약속했기 때문입니다.
    en:
      title: Namhansanseong's new defences are ordered down
      summary: Under pressure from the Qing, Joseon ordered the rebuilt defences of Namhansanseong Fortress to be pulled down. When King Injo left this fortress to surrender three years earlier, he had promised not to repair any of the country's walls.
    ja:
      title: 南漢山城の取り壊し命令
      summary: 朝鮮は清の要求を受け、築き直した南漢山城の防御施設を取り壊すよう命じました。3年前に仁祖がこの城を出て降伏した際、城を修理しないと約束していたためです。
    zh-Hans:
      title: 下令拆毁南汉山城工事
      summary: 在清朝的要求下，朝鲜下令拆毁南汉山城重修的防御工事。三年前仁祖走出此城投降时，曾承诺不再修缮城池。
    es:
      title: Orden de derribo en Namhansanseong
      summary: Presionado por los Qing, Joseon mandó derribar las defensas reconstruidas de la Fortaleza Namhansanseong. Tres años antes, al salir de ella para rendirse, el rey Injo había prometido no reparar las murallas del país.
    pt:
      title: Ordem de demolição em Namhansanseong
      summary: Pressionado pelos Qing, Joseon mandou derrubar as defesas reconstruídas da Fortaleza Namhansanseong. Três anos antes, ao sair dela para se render, o rei Injo havia prometido não reparar as muralhas do país.
    vi:
      title: Lệnh phá công sự Namhansanseong
      summary: Trước sức ép của nhà Thanh, Joseon ra lệnh phá bỏ các công sự vừa xây lại ở Thành Namhansanseong. Ba năm trước, khi rời thành này ra hàng, vua Injo đã cam kết không tu sửa thành lũy trong nước.
    th:
      title: คำสั่งรื้อป้อมนัมฮันซันซอง
      summary: โชซอนสั่งรื้อแนวป้องกันที่สร้างขึ้นใหม่ของป้อมนัมฮันซันซองเพราะถูกราชวงศ์ชิงกดดัน สามปีก่อนหน้านั้น เมื่อพระเจ้าอินโจเสด็จออกจากป้อมนี้ไปยอมจำนน พระองค์ทรงสัญญาไว้ว่าจะไม่ซ่อมกำแพงเมือง
    id:
      title: Perintah pembongkaran di Namhansanseong
      summary: Karena tekanan Qing, Joseon memerintahkan pembongkaran pertahanan Benteng Namhansanseong yang baru dibangun ulang. Tiga tahun sebelumnya, saat keluar dari benteng ini untuk menyerah, Raja Injo berjanji tidak akan memperbaiki tembok-tembok negerinya.
