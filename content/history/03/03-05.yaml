- id: 1458-great-bell-hung
  year: 1458
  calendar: gregorian
  lunarDate: { year: 1458, month: 2, day: 11 }
  placeIds: [tour-126516]
  source:
    dataset: annals
    reference: wga_10402011_002
  texts:
    ko:
      title: 종루에 새 종을 달다
      summary: 세조 때 새로 주조한 큰 종이 한양 한복판의 종루에 걸려 성문을 여닫는 시각을 알렸습니다. 그 종은 전하지 않지만, 종루의 뒤를 이은 보신각이 지금도 종로 네거리를 지킵니다.
    en:
      title: A new bell for the capital
      summary: A great bell newly cast for King Sejo was hung in the belfry at the centre of Seoul to signal the opening and closing of the gates. That bell is lost, but the belfry's successor, Bosingak, still stands at the Jongno crossroads.
    ja:
      title: 鐘楼に新しい鐘
      summary: 世祖の代に新しく鋳造された大鐘が都の中心の鐘楼に掛けられ、城門の開閉を知らせました。その鐘は現存しませんが、鐘楼を受け継ぐ普信閣がいまも鍾路の交差点に立っています。
    zh-Hans:
      title: 钟楼悬挂新钟
      summary: 世祖年间新铸的大钟挂上汉阳中心的钟楼，用来报知城门开闭的时刻。那口钟已经失传，而承袭钟楼的普信阁至今仍立在钟路路口。
    es:
      title: Una campana nueva para la capital
      summary: Una gran campana recién fundida para el rey Sejo se colgó en el centro de Seúl para anunciar la apertura y el cierre de las puertas. Aquella campana se perdió, pero Bosingak, sucesor de su campanario, sigue en el cruce de Jongno.
    pt:
      title: Um sino novo para a capital
      summary: Um grande sino recém-fundido para o rei Sejo foi pendurado no centro de Seul para anunciar a abertura e o fechamento dos portões. Aquele sino se perdeu, mas Bosingak, sucessor do campanário, continua no cruzamento de Jongno.
    vi:
      title: Chuông mới cho kinh thành
      summary: Quả chuông lớn mới đúc thời vua Sejo được treo lên lầu chuông giữa Seoul để báo giờ đóng mở cổng thành. Chuông ấy không còn, nhưng Bosingak, hậu thân của lầu chuông, vẫn đứng ở ngã tư Jongno.
    th:
      title: ระฆังใบใหม่ของเมืองหลวง
      summary: ระฆังใหญ่ที่หล่อใหม่ในรัชกาลพระเจ้าเซโจถูกแขวนบนหอกลางกรุงโซลเพื่อบอกเวลาเปิดปิดประตูเมือง ระฆังใบนั้นสูญไปแล้ว แต่โพชินกักซึ่งสืบต่อจากหอเดิมยังตั้งอยู่ที่สี่แยกชงโน
    id:
      title: Lonceng baru untuk ibu kota
      summary: Lonceng besar yang baru dicor pada masa Raja Sejo digantung di menara pusat Seoul untuk menandai buka tutup gerbang kota. Lonceng itu telah hilang, tetapi Bosingak, penerus menaranya, masih berdiri di perempatan Jongno.
