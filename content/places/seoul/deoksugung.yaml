id: tour-126509
region: seoul
lat: 37.565055
lng: 126.976575
address: 서울특별시 중구 세종대로 99
importance: 3
category: history
placeType: palace
designation: historic-site
era: korean-empire
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 덕수궁
    description: 기와지붕의 정전 곁에 서양식 돌기둥이 늘어선 궁궐입니다. 본래 왕족의 집이었으나 전쟁으로 다른 궁궐이 모두 불타자 1593년부터 왕의 거처가 되었습니다. 1897년에는 고종이 이곳을 대한제국의 황궁으로 삼았고, 신고전주의 양식의 석조전에 근대 국가의 꿈을 담았습니다. 일제의 압박으로 물러난 고종은 1919년 여기서 세상을 떠났으며, 그 죽음은 삼일운동의 계기가 되었습니다. 관람을 마치면 바깥 돌담길을 따라 옛 공사관 거리인 정동까지 걸어 보십시오.
  en:
    name: Deoksugung Palace
    description: Here a tiled throne hall stands beside a row of Western stone columns. Once a prince's house, Deoksugung became a royal residence in 1593, after war had burned the other palaces. In 1897 Gojong made it the seat of the Korean Empire, and neoclassical Seokjojeon expresses his hopes for a modern state. Forced by Japan to abdicate, he died here in 1919, an event that helped spark the March First Movement. Afterwards, follow the outer stone wall into Jeong-dong, the old legation quarter.
  ja:
    name: 徳寿宮
    description: 瓦屋根の正殿のそばに、西洋風の石柱が並ぶ宮殿です。もとは王族の邸宅でしたが、戦乱で他の宮殿が焼けたため、1593年から王の住まいになりました。1897年には高宗が大韓帝国の皇宮とし、新古典主義の石造殿に近代国家への願いを込めました。日本の圧力で退位した高宗は1919年にここで世を去り、その死は三・一運動のきっかけとなりました。見学の後は、外の石垣道をたどって、かつて公使館が集まった貞洞まで歩いてみてください。
  zh-Hans:
    name: 德寿宫
    description: 在这里，瓦顶的正殿与一排西式石柱比邻而立。德寿宫原是王族宅邸，因其他宫殿毁于战火，1593年起成为国王的居所。1897年，高宗将它定为大韩帝国的皇宫，新古典主义风格的石造殿寄托着他建设近代国家的愿望。高宗在日本逼迫下退位，1919年在此去世，他的死成为三一运动的导火索之一。参观之后，不妨沿宫外的石墙路走到昔日的使馆区贞洞。
  es:
    name: Palacio Deoksugung
    description: Aquí un salón del trono con tejas convive con una columnata occidental. Antigua casa de un príncipe, Deoksugung pasó a ser residencia real en 1593, cuando la guerra había quemado los demás palacios. En 1897 Gojong lo hizo sede del Imperio coreano, y el neoclásico Seokjojeon refleja su sueño de un Estado moderno. Obligado por Japón a abdicar, murió aquí en 1919, lo que ayudó a desatar el Movimiento Primero de Marzo. Al salir, siga el muro de piedra hasta Jeong-dong, el viejo barrio de las legaciones.
  pt:
    name: Palácio Deoksugung
    description: Aqui, um salão do trono coberto de telhas convive com uma colunata ocidental. Antiga casa de um príncipe, Deoksugung virou residência real em 1593, depois que a guerra queimou os outros palácios. Em 1897, Gojong fez dele a sede do Império Coreano, e o neoclássico Seokjojeon expressa seu sonho de um Estado moderno. Forçado pelo Japão a abdicar, ele morreu aqui em 1919, o que ajudou a deflagrar o Movimento Primeiro de Março. Na saída, acompanhe o muro de pedra até Jeong-dong, o antigo bairro das legações.
  vi:
    name: Cung điện Deoksugung
    description: Ở đây, chính điện mái ngói đứng cạnh hàng cột đá kiểu phương Tây. Vốn là phủ của một vương tử, Deoksugung thành nơi ở của vua từ năm 1593, khi chiến tranh đã thiêu hủy các cung khác. Năm 1897, Gojong chọn nơi này làm hoàng cung của Đế quốc Đại Hàn, và điện Seokjojeon tân cổ điển gửi gắm ước vọng về một quốc gia hiện đại. Bị Nhật ép thoái vị, ông qua đời tại đây năm 1919, sự kiện góp phần châm ngòi Phong trào 1 tháng 3. Tham quan xong, hãy theo tường đá bên ngoài tới Jeong-dong, khu công sứ quán xưa.
  th:
    name: พระราชวังท็อกซูกุง
    description: ที่นี่ท้องพระโรงหลังคากระเบื้องตั้งเคียงแนวเสาหินแบบตะวันตก เดิมเป็นตำหนักของเจ้าชาย ก่อนเป็นที่ประทับของกษัตริย์ใน ค.ศ. 1593 เมื่อวังอื่นถูกเผาในสงคราม ใน ค.ศ. 1897 พระเจ้าโคจงทรงใช้เป็นศูนย์กลางของจักรวรรดิเกาหลี และพระที่นั่งซอกโจจอนแบบนีโอคลาสสิกก็สะท้อนความหวังที่จะสร้างรัฐสมัยใหม่ พระองค์ถูกญี่ปุ่นบีบให้สละราชย์และสวรรคตที่นี่ใน ค.ศ. 1919 ซึ่งเป็นชนวนหนึ่งของขบวนการ 1 มีนาคม ชมเสร็จแล้วลองเดินเลียบกำแพงหินไปยังชองดง ย่านสถานทูตเก่า
  id:
    name: Istana Deoksugung
    description: Di sini balai takhta beratap genting berdampingan dengan deretan pilar batu bergaya Barat. Semula rumah seorang pangeran, Deoksugung menjadi kediaman raja pada 1593, setelah perang membakar istana-istana lain. Pada 1897 Gojong menjadikannya pusat Kekaisaran Korea, dan gedung neoklasik Seokjojeon mencerminkan cita-citanya akan negara modern. Dipaksa Jepang turun takhta, ia wafat di sini pada 1919, peristiwa yang ikut memicu Gerakan Satu Maret. Seusai berkeliling, ikuti tembok batu di luar menuju Jeong-dong, bekas kawasan kedutaan.
