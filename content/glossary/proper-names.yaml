# Terms that are also common proper names. They are not translated at the start of a name:
# 초당순두부마을 is in Chodang, and has nothing to do with a cottage.
homonyms: 초당 정문 연대 고가 입석 포대 사당 부도 정자 초상 진영 지석 원고 도성 토성 진성 산성 동문 서문 남문 북문 성지 요지 사지 정사 동산 송림 대교 상가 구곡 화랑 다원 선원 금관 영정 사우 재사 신당 제당 공소 반송 백송 수림 원림 사구 군도 동상 석불 미륵 선돌 석교 홍교 봉수 관사 종가 주택 방죽 전적 문서 시비 금표 각자 종각 약수 교사 매병 방목 완문 당산 가사 대왕 전 권 차 더 집 목사 복장 존 몰 대군 인문 전용 수달 해전 순례 순국 필

# Terms that follow the name of a person, which is then written as in "Yi Hyo-seok Birthplace".
personTerms: 생가 생가터 생가지 묘 묘소 묘역 의묘 묘비 묘갈 신도비 유허비 선정비 순절비 선생 장군 열사 의사 박사 대통령 가옥 고택 고가 정려 정려각 정려문 정려비 효자각 효자문 효자비 충신문 문학관 초상 영정 동상 부조묘 유품 시비 기념관 비각 승전비 목사 시인 교지 필 친필 유묵 관련 예복

surnames:
  김: Kim
  이: Yi
  박: Park
  최: Choe
  정: Jeong
  강: Kang
  조: Jo
  윤: Yun
  장: Jang
  임: Im
  한: Han
  오: Oh
  서: Seo
  신: Sin
  권: Gwon
  황: Hwang
  안: An
  송: Song
  류: Ryu
  유: Yu
  전: Jeon
  홍: Hong
  고: Go
  문: Mun
  양: Yang
  손: Son
  배: Bae
  백: Baek
  허: Heo
  남: Nam
  심: Sim
  노: Noh
  곽: Gwak
  민: Min
  변: Byeon
  채: Chae
  엄: Eom
  성: Seong
