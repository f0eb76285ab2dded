- id: 1945-yun-dong-ju-dies
  year: 1945
  calendar: gregorian
  placeIds: [tour-2739477]
  source:
    dataset: kowiki-article
    reference: 윤동주
  texts:
    ko:
      title: 시인 윤동주, 옥중에서 지다
      summary: 독립운동 혐의로 갇힌 스물일곱 살의 시인 윤동주가 광복을 여섯 달 앞두고 후쿠오카 형무소에서 숨졌습니다. 그가 학생 시절 거닐던 인왕산 자락의 옛 수도 가압장이 지금 그의 문학관입니다.
    en:
      title: The poet Yun Dong-ju dies
      summary: Yun Dong-ju, jailed on charges of working for Korean independence, died in Fukuoka Prison aged twenty-seven, six months before liberation. An old pumping station on Inwangsan, the hill he walked as a student, is now a museum of his poetry.
    ja:
      title: 詩人の尹東柱が獄死
      summary: 独立運動の容疑で投獄された27歳の詩人、尹東柱が、解放の半年前に福岡刑務所で亡くなりました。学生時代に歩いた仁王山のふもとの旧水道加圧場が、いまは彼の文学館になっています。
    zh-Hans:
      title: 诗人尹东柱死于狱中
      summary: 因被控从事独立运动而入狱的诗人尹东柱，在光复前半年死于福冈监狱，年仅二十七岁。他求学时常去散步的仁王山下，一座旧水泵站如今是他的文学馆。
    es:
      title: Muere el poeta Yun Dong-ju
      summary: Yun Dong-ju, encarcelado bajo la acusación de independentismo, murió a los veintisiete años en la prisión de Fukuoka, seis meses antes de la liberación. Una antigua estación de bombeo del monte Inwangsan, por donde paseaba de estudiante, es hoy su museo.
    pt:
      title: Morre o poeta Yun Dong-ju
      summary: Yun Dong-ju, preso sob acusação de militar pela independência, morreu aos vinte e sete anos na prisão de Fukuoka, seis meses antes da libertação. Uma antiga estação de bombeamento no monte Inwangsan, onde ele passeava quando estudante, é hoje seu museu.
    vi:
      title: Nhà thơ Yun Dong-ju qua đời
      summary: Bị giam vì cáo buộc hoạt động độc lập, Yun Dong-ju mất trong nhà tù Fukuoka ở tuổi hai mươi bảy, sáu tháng trước ngày giải phóng. Trạm bơm cũ dưới núi Inwangsan, nơi ông hay dạo bước thời sinh viên, nay là bảo tàng thơ ông.
    th:
      title: กวียุนดงจูเสียชีวิต
      summary: ยุนดงจูซึ่งถูกจำคุกข้อหาเคลื่อนไหวเพื่อเอกราช เสียชีวิตในเรือนจำฟุกุโอกะด้วยวัย 27 ปี ก่อนได้เอกราชหกเดือน สถานีสูบน้ำเก่าเชิงเขาอินวังซันที่เขาเคยเดินเล่นสมัยเรียน ปัจจุบันเป็นหอวรรณกรรมของเขา
    id:
      title: Penyair Yun Dong-ju wafat
      summary: Yun Dong-ju, yang dipenjara atas tuduhan memperjuangkan kemerdekaan, wafat di Penjara Fukuoka pada usia dua puluh tujuh, enam bulan sebelum Korea merdeka. Bekas rumah pompa di Inwangsan, bukit tempatnya berjalan-jalan semasa kuliah, kini menjadi museum puisinya.
