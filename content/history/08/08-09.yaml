- id: 1936-sohn-kee-chung-wins-marathon
  year: 1936
  calendar: gregorian
  placeIds: [tour-1799798]
  source:
    dataset: web
    reference: https://www.olympedia.org/results/58231
  texts:
    ko:
      title: 손기정, 베를린 마라톤 우승
      summary: 일본 대표로 뛰어야 했던 손기정이 올림픽 신기록으로 금메달을, 남승룡이 동메달을 땄습니다. 시상대에서 고개를 숙인 두 사람의 이야기를 손기정의 모교에 들어선 기념관이 전합니다.
    en:
      title: Sohn Kee-chung wins the Olympic marathon
      summary: Obliged to run for Japan, Sohn Kee-chung won gold in Berlin in Olympic record time, with Nam Sung-yong third. The memorial in Sohn's old school explains why both men bowed their heads on the podium.
    ja:
      title: 孫基禎がベルリンのマラソンで優勝
      summary: 日本代表として走ることを余儀なくされた孫基禎が五輪新記録で金メダル、南昇竜が銅メダルを獲得しました。表彰台でうつむいた二人の物語を、孫の母校に開かれた記念館が伝えます。
    zh-Hans:
      title: 孙基祯夺得奥运马拉松冠军
      summary: 被迫代表日本参赛的孙基祯在柏林打破奥运纪录夺金，南昇龙获得铜牌。设在孙基祯母校的纪念馆讲述了两人为何在领奖台上低头。
    es:
      title: Sohn Kee-chung gana el maratón olímpico
      summary: Obligado a correr por Japón, Sohn Kee-chung ganó en Berlín con récord olímpico, y Nam Sung-yong fue tercero. El memorial de su antigua escuela explica por qué ambos bajaron la cabeza en el podio.
    pt:
      title: Sohn Kee-chung vence a maratona olímpica
      summary: Obrigado a correr pelo Japão, Sohn Kee-chung venceu em Berlim com recorde olímpico, e Nam Sung-yong foi o terceiro. O memorial em sua antiga escola explica por que ambos baixaram a cabeça no pódio.
    vi:
      title: Sohn Kee-chung vô địch marathon Olympic
      summary: Buộc phải chạy cho Nhật, Sohn Kee-chung đoạt vàng ở Berlin với kỷ lục Olympic, còn Nam Sung-yong về ba. Nhà tưởng niệm tại trường cũ của ông kể vì sao cả hai cúi đầu trên bục.
    th:
      title: ซนคีจองชนะมาราธอนโอลิมปิก
      summary: ซนคีจองซึ่งจำต้องวิ่งในนามญี่ปุ่นคว้าเหรียญทองที่เบอร์ลินพร้อมสถิติโอลิมปิก โดยนัมซึงนยงได้ที่สาม หอรำลึกในโรงเรียนเก่าของเขาเล่าว่าเหตุใดทั้งสองจึงก้มหน้าบนแท่นรางวัล
    id:
      title: Sohn Kee-chung menjuarai maraton Olimpiade
      summary: Terpaksa berlari untuk Jepang, Sohn Kee-chung meraih emas di Berlin dengan rekor Olimpiade, dan Nam Sung-yong ketiga. Gedung peringatan di bekas sekolahnya menjelaskan mengapa keduanya menunduk di podium.
