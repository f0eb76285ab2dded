id: tour-1799798
region: seoul
lat: 37.555852
lng: 126.964723
address: 서울특별시 중구 손기정로 101-4
importance: 2
category: history
placeType: museum
closedWeekdays: [monday]
texts:
  ko:
    name: 손기정기념관
    description: '1936년 베를린 올림픽 마라톤 시상대에서 우승자는 고개를 숙이고 있었습니다. 나라를 빼앗긴 탓에 일본 대표로 뛰어야 했던 손기정은 부상으로 받은 참나무 묘목으로 가슴의 일장기를 가렸습니다. 이 벽돌 건물은 1918년에 지은 그의 모교 교사로, 탄생 백 주년인 2012년에 기념관이 되었습니다. 전시는 어린 시절부터 베를린의 결승선까지 그의 삶을 따라갑니다. 나가는 길에는 바깥의 키 큰 참나무를 찾아보시기 바랍니다. 그때의 묘목이 자란 것이라고 전합니다.'
  en:
    name: Sohn Kee-chung Memorial Hall
    description: The winner of the 1936 Berlin Olympic marathon stood on the podium with his head bowed. Korea was a colony, so Sohn Kee-chung had to run for Japan, and he held his prize oak seedling over the flag on his chest. This brick building of 1918 was his school, and it became a memorial in 2012, a century after his birth. The displays follow him from childhood to the finish line. Outside, look for the tall oak said to have grown from that seedling.
  ja:
    name: 孫基禎記念館
    description: '1936年のベルリンオリンピックで、マラソンの優勝者は表彰台でうつむいていました。植民地支配のもと日本代表として走った孫基禎は、副賞のオークの苗木で胸の日の丸を隠しました。このれんが造りの建物は1918年に建てられた母校の校舎で、生誕百年にあたる2012年に記念館となりました。展示は少年時代からベルリンのゴールまでをたどります。外に出たら、あの苗木が育ったと伝わる大きな木を探してみてください。'
  zh-Hans:
    name: 孙基祯纪念馆
    description: '1936年柏林奥运会的马拉松冠军低着头站在领奖台上。当时韩国沦为殖民地，孙基祯只能代表日本参赛，他用获赠的橡树苗遮住了胸前的日本国旗。这座建于1918年的砖楼是他母校的校舍，2012年在他百年诞辰之际辟为纪念馆。展览从他的童年一直讲到柏林的终点线。出门后请找一找那棵高大的橡树，据说它就是由当年的树苗长成的。'
  es:
    name: Memorial de Sohn Kee-chung
    description: El ganador del maratón olímpico de Berlín de 1936 subió al podio con la cabeza baja. Corea era una colonia, así que Sohn Kee-chung tuvo que correr por Japón, y tapó la bandera de su pecho con el plantón de roble del premio. Este edificio de ladrillo de 1918 fue su escuela y se convirtió en memorial en 2012, centenario de su nacimiento. La exposición lo sigue desde la infancia hasta la meta. Fuera, busque el alto roble que, según se dice, creció de aquel plantón.
  pt:
    name: Memorial Sohn Kee-chung
    description: O vencedor da maratona olímpica de Berlim, em 1936, subiu ao pódio de cabeça baixa. A Coreia era colônia, por isso Sohn Kee-chung teve de correr pelo Japão, e cobriu a bandeira no peito com a muda de carvalho que ganhou. Este prédio de tijolos de 1918 foi sua escola e virou memorial em 2012, centenário de seu nascimento. A exposição o acompanha da infância à linha de chegada. Lá fora, procure o alto carvalho que, segundo se conta, cresceu daquela muda.
  vi:
    name: Nhà tưởng niệm Sohn Kee-chung
    description: Nhà vô địch marathon Olympic Berlin 1936 đã cúi đầu trên bục nhận giải. Vì Hàn Quốc là thuộc địa, Sohn Kee-chung phải thi đấu cho Nhật Bản, và ông dùng cây sồi non được tặng che lá cờ trên ngực áo. Tòa nhà gạch xây năm 1918 này là trường cũ của ông, trở thành nhà tưởng niệm năm 2012 nhân một trăm năm ngày sinh. Phần trưng bày theo chân ông từ thời thơ ấu đến vạch đích. Bên ngoài, hãy tìm cây sồi cao được cho là lớn lên từ cây non năm ấy.
  th:
    name: หอรำลึกซนคีจอง
    description: ผู้ชนะมาราธอนโอลิมปิกเบอร์ลิน ค.ศ. 1936 ยืนก้มหน้าบนแท่นรับรางวัล เพราะเกาหลีเป็นอาณานิคม ซนคีจองจึงต้องวิ่งในนามญี่ปุ่น และเขาใช้ต้นกล้าโอ๊กที่ได้เป็นรางวัลบังธงบนหน้าอก อาคารอิฐจาก ค.ศ. 1918 หลังนี้เคยเป็นโรงเรียนของเขา และกลายเป็นหอรำลึกใน ค.ศ. 2012 ซึ่งครบร้อยปีชาตกาล นิทรรศการเล่าชีวิตตั้งแต่วัยเด็กจนถึงเส้นชัย ด้านนอกลองมองหาต้นโอ๊กสูงใหญ่ที่ว่ากันว่าเติบโตจากต้นกล้าต้นนั้น
  id:
    name: Gedung Peringatan Sohn Kee-chung
    description: Juara maraton Olimpiade Berlin 1936 berdiri di podium dengan kepala tertunduk. Korea saat itu dijajah, sehingga Sohn Kee-chung harus berlari untuk Jepang, dan ia menutupi bendera di dadanya dengan bibit ek hadiahnya. Gedung bata dari 1918 ini adalah sekolahnya dan menjadi gedung peringatan pada 2012, seabad setelah kelahirannya. Pamerannya mengikuti hidupnya dari masa kecil hingga garis finis. Di luar, carilah pohon ek tinggi yang konon tumbuh dari bibit itu.
