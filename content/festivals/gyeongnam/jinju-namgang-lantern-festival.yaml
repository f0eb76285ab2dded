id: tour-506926
region: gyeongnam
lat: 35.190494
lng: 128.080083
address: 경상남도 진주시 남강로 626
importance: 3
startDate: '2026-10-03'
endDate: '2026-10-18'
texts:
  ko:
    name: 진주남강유등축제
    description: 임진왜란 때 진주성을 지키던 사람들은 남강에 등불을 띄워 성 밖 의병에게 신호를 보내고 가족에게 안부를 전했습니다. 그 등불이 오늘날 강을 가득 메우는 가을 축제가 되었습니다. 촉석루 아래로 거대한 등이 떠 있고, 강변에는 소망을 적은 붉은 등이 줄을 잇습니다. 해 질 무렵 부교를 건너며 물 위에서 감상해 보시기 바랍니다.
  en:
    name: Jinju Namgang Lantern Festival
    description: During the Japanese invasion of 1592, defenders of Jinjuseong Fortress floated lanterns on the Namgang River to signal allies and send word to their families. Those lights have become an autumn festival that fills the river. Giant figures glow below Chokseongnu Pavilion, and red wish lanterns line the bank. Cross a floating bridge at dusk to see them from the water.
  ja:
    name: 晋州南江流灯祭り
    description: '1592年の文禄の役で晋州城を守った人々は、南江に灯籠を流して城外の義兵に合図を送り、家族に無事を伝えました。その灯が、今では川を埋める秋の祭りになっています。矗石楼の下に巨大な灯籠が浮かび、岸には願いを記した赤い提灯が連なります。夕暮れに浮き橋を渡り、水の上から眺めてみてください。'
  zh-Hans:
    name: 晋州南江流灯节
    description: '1592年日军入侵时，晋州城的守军在南江放灯，向城外义兵传递信号，也给家人报平安。那些灯火如今化作铺满江面的秋日盛会。矗石楼下漂着巨型彩灯，岸边挂满写有心愿的红灯笼。不妨在黄昏走过浮桥，从水面上观赏。'
  es:
    name: Festival de los Faroles del Río Namgang de Jinju
    description: En la invasión japonesa de 1592, los defensores de la fortaleza Jinjuseong soltaban faroles en el Namgang para avisar a sus aliados y dar noticias a sus familias. Hoy esas luces llenan el río cada otoño. Figuras gigantes brillan bajo el pabellón Chokseongnu y faroles rojos con deseos bordean la orilla. Cruce un puente flotante al anochecer para verlos desde el agua.
  pt:
    name: Festival das Lanternas do Rio Namgang de Jinju
    description: Na invasão japonesa de 1592, os defensores da fortaleza Jinjuseong soltavam lanternas no Namgang para avisar aliados e mandar notícias às famílias. Hoje essas luzes enchem o rio a cada outono. Figuras gigantes brilham sob o pavilhão Chokseongnu, e lanternas vermelhas com pedidos acompanham a margem. Cruze uma ponte flutuante ao anoitecer para vê-las da água.
  vi:
    name: Lễ hội đèn lồng sông Namgang Jinju
    description: Khi quân Nhật xâm lược năm 1592, những người giữ thành Jinjuseong thả đèn trên sông Namgang để báo hiệu cho nghĩa binh và nhắn tin về gia đình. Ánh đèn ấy nay thành lễ hội mùa thu phủ kín mặt sông. Đèn khổng lồ tỏa sáng dưới lầu Chokseongnu, đèn đỏ ghi điều ước nối dài ven bờ. Hãy qua cầu phao lúc chạng vạng để ngắm từ giữa dòng.
  th:
    name: เทศกาลโคมลอยน้ำนัมกังแห่งชินจู
    description: เมื่อญี่ปุ่นรุกรานใน ค.ศ. 1592 ผู้รักษาป้อมชินจูซองลอยโคมในแม่น้ำนัมกังเพื่อส่งสัญญาณถึงกองหนุนและส่งข่าวถึงครอบครัว แสงนั้นกลายเป็นเทศกาลฤดูใบไม้ร่วงที่สว่างเต็มลำน้ำ โคมยักษ์ลอยอยู่ใต้ศาลาชกซองนู และโคมแดงเขียนคำอธิษฐานเรียงตลอดฝั่ง ลองข้ามสะพานทุ่นยามพลบค่ำเพื่อชมจากกลางน้ำ
  id:
    name: Festival Lentera Sungai Namgang Jinju
    description: Saat invasi Jepang 1592, pembela Benteng Jinjuseong menghanyutkan lentera di Sungai Namgang untuk memberi isyarat kepada sekutu dan mengabari keluarga. Cahaya itu kini menjadi festival musim gugur yang memenuhi sungai. Lentera raksasa berpendar di bawah Paviliun Chokseongnu, dan lentera harapan merah berjajar di tepian. Seberangi jembatan apung saat senja untuk melihatnya dari air.
