- id: 660-fall-of-baekje
  year: 660
  calendar: lunar
  placeIds: [tour-125949, tour-125988]
  source:
    dataset: web
    reference: https://readonly.wiki/w/%EB%B0%B1%EC%A0%9C%EB%A9%B8%EB%A7%9D%EC%A0%84
  texts:
    ko:
      title: 백제가 무너지다
      summary: 의자왕이 신라와 당의 연합군에 항복하면서 칠백 년 가까이 이어 온 백제가 무너졌습니다. 왕은 부소산 아래의 도성 사비를 빠져나와 지금의 공산성에 피해 있던 참이었습니다.
    en:
      title: The fall of Baekje
      summary: King Uija surrendered to the allied armies of Silla and Tang China, ending a kingdom nearly seven centuries old. He had fled his capital below Busosan for the fortress now known as Gongsanseong.
    ja:
      title: 百済の滅亡
      summary: 義慈王が新羅と唐の連合軍に降伏し、七百年近く続いた百済が滅びました。王は扶蘇山のふもとの都を脱出し、今の公山城に逃れていました。
    zh-Hans:
      title: 百济灭亡
      summary: 义慈王向新罗与唐朝联军投降，延续近七百年的百济就此灭亡。此前他已逃离扶苏山下的都城，避入今天的公山城。
    es:
      title: La caída de Baekje
      summary: El rey Uija se rindió a los ejércitos aliados de Silla y la China Tang, y acabó un reino de casi siete siglos. Había huido de su capital, al pie del Busosan, a la actual fortaleza Gongsanseong.
    pt:
      title: A queda de Baekje
      summary: O rei Uija rendeu-se aos exércitos aliados de Silla e da China Tang, encerrando um reino de quase sete séculos. Ele fugira da capital, ao pé do Busosan, para a atual fortaleza Gongsanseong.
    vi:
      title: Baekje sụp đổ
      summary: Vua Uija đầu hàng liên quân Silla và nhà Đường, khép lại vương quốc tồn tại gần bảy thế kỷ. Trước đó ông đã bỏ kinh thành dưới núi Busosan, chạy tới thành Gongsanseong ngày nay.
    th:
      title: แพ็กเจล่มสลาย
      summary: พระเจ้าอึยจายอมจำนนต่อทัพพันธมิตรชิลลาและถัง อาณาจักรอายุเกือบเจ็ดร้อยปีจึงสิ้นสุดลง ก่อนหน้านั้นพระองค์หนีจากเมืองหลวงเชิงเขาพูโซซันไปยังป้อมคงซันซองในปัจจุบัน
    id:
      title: Runtuhnya Baekje
      summary: Raja Uija menyerah kepada pasukan gabungan Silla dan Tang, mengakhiri kerajaan berusia hampir tujuh abad. Sebelumnya ia lari dari ibu kota di kaki Busosan ke benteng yang kini disebut Gongsanseong.
