id: tour-126166
region: gyeongbuk
lat: 35.792302
lng: 129.331725
address: 경상북도 경주시 불국로 385
importance: 3
category: history
placeType: temple
designation: historic-site
era: unified-silla
worldHeritageId: 736
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 불국사
    description: 불국사는 부처의 나라라는 뜻입니다. 신라의 재상 김대성은 751년, 그 나라를 토함산 기슭에 돌로 세우기 시작했습니다. 정면의 돌계단을 다리라고 부르는 것도 속세에서 부처의 세계로 건너가는 길이기 때문입니다. 목조 전각은 1593년 일본의 침략으로 불탔고 1973년에 복원을 마쳤지만, 석조물은 8세기의 것입니다. 대웅전 앞마당에서 두 탑을 견주어 보십시오. 석가탑은 간결하고 단정하며, 10원 동전에 새겨진 다보탑은 화강암을 나무처럼 짜 맞추었습니다.
  en:
    name: Bulguksa Temple
    description: "Bulguksa means Temple of the Buddha Land, and in 751 the Silla minister Kim Dae-seong began building that land in stone on Mount Toham. The front staircases are called bridges because they cross from our world into the Buddha's. The wooden halls burned in the Japanese invasion in 1593, and restoration ended in 1973, but the stonework is eighth century. In the main courtyard, compare the two pagodas: Seokgatap is plain and calm, while Dabotap, pictured on the ten-won coin, joins granite like carpentry."
  ja:
    name: 仏国寺
    description: 仏国寺とは「仏の国の寺」という意味です。新羅の宰相、金大城は751年、その国を吐含山の麓に石で築き始めました。正面の石段を橋と呼ぶのは、俗世から仏の世界へ渡る道だからです。木造の堂は1593年に日本の侵攻で焼け、1973年に復元を終えましたが、石造部分は8世紀のものです。本堂の前では二つの塔を見比べてください。釈迦塔は簡素で端正、10ウォン硬貨に描かれた多宝塔は、花崗岩を木材のように組み上げています。
  zh-Hans:
    name: 佛国寺
    description: 佛国寺，顾名思义是佛的国度。751年，新罗宰相金大城开始在吐含山麓用石头营造这片净土。正面的石阶被称作“桥”，因为它从尘世通往佛的世界。木构殿阁在1593年日军入侵时焚毁，1973年完成复原，石造部分则是8世纪的原物。走进大殿前的庭院，不妨比较两座石塔：释迦塔简洁沉静；十韩元硬币上的多宝塔，则把花岗岩像木料一样拼接起来。
  es:
    name: Templo Bulguksa
    description: 'Bulguksa significa Templo de la Tierra de Buda, y en 751 Kim Dae-seong, ministro de Silla, empezó a levantar esa tierra en piedra en el monte Toham. Las escalinatas se llaman puentes porque cruzan de nuestro mundo al de Buda. Los pabellones de madera ardieron en 1593, durante la invasión japonesa, y su restauración terminó en 1973, pero la cantería es del siglo octavo. Compare las dos pagodas del patio: Seokgatap es sobria y serena; Dabotap, la de la moneda de diez wones, ensambla el granito como si fuera madera.'
  pt:
    name: Templo Bulguksa
    description: 'Bulguksa significa Templo da Terra de Buda, e em 751 Kim Dae-seong, ministro de Silla, começou a erguer essa terra em pedra no monte Toham. As escadarias são chamadas de pontes porque levam do nosso mundo ao de Buda. Os pavilhões de madeira queimaram em 1593, na invasão japonesa, e a restauração terminou em 1973, mas a cantaria é do século oitavo. Compare os dois pagodes do pátio: o Seokgatap é sóbrio e sereno; o Dabotap, da moeda de dez wons, encaixa o granito como se fosse madeira.'
  vi:
    name: Chùa Bulguksa
    description: 'Bulguksa nghĩa là chùa của cõi Phật. Năm 751, tể tướng Kim Dae-seong của Silla bắt đầu dựng cõi ấy bằng đá trên núi Toham. Các bậc thang phía trước được gọi là cầu, vì chúng nối trần thế với thế giới của Phật. Điện gỗ bị thiêu rụi năm 1593 khi Nhật Bản xâm lược và được phục dựng xong năm 1973, còn phần đá có từ thế kỷ 8. Ở sân chính, hãy so sánh hai ngọn tháp: Seokgatap giản dị, tĩnh tại, còn Dabotap, in trên đồng mười won, ghép đá hoa cương như ghép gỗ.'
  th:
    name: วัดพุลกุกซา
    description: พุลกุกซาแปลว่าวัดแห่งดินแดนพระพุทธเจ้า คิมแดซอง อัครเสนาบดีของชิลลา เริ่มสร้างดินแดนนั้นด้วยหินบนเขาโทฮัมเมื่อ ค.ศ. 751 บันไดด้านหน้าเรียกว่าสะพาน เพราะเป็นทางข้ามจากโลกมนุษย์สู่โลกของพระพุทธเจ้า วิหารไม้ถูกเผาคราวญี่ปุ่นรุกรานใน ค.ศ. 1593 และบูรณะเสร็จใน ค.ศ. 1973 แต่งานหินยังเป็นของศตวรรษที่ 8 เมื่อถึงลานหลัก ลองเปรียบเทียบเจดีย์สององค์ ซอกกาทับเรียบง่ายและสงบ ส่วนทาโบทับซึ่งอยู่บนเหรียญสิบวอน ประกอบหินแกรนิตเข้าด้วยกันราวกับงานไม้
  id:
    name: Kuil Bulguksa
    description: 'Bulguksa berarti Kuil Negeri Buddha, dan pada 751 Kim Dae-seong, menteri Silla, mulai membangun negeri itu dari batu di Gunung Toham. Tangga depannya disebut jembatan karena menghubungkan dunia kita dengan dunia Buddha. Aula kayunya terbakar dalam invasi Jepang pada 1593 dan selesai dipugar pada 1973, tetapi bangunan batunya berasal dari abad kedelapan. Di halaman utama, bandingkan kedua pagodanya: Seokgatap sederhana dan tenang, sedangkan Dabotap, yang tergambar pada koin sepuluh won, merangkai granit seperti kayu.'
